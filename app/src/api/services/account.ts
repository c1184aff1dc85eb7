import type { Account, AccountExport, ChangeEmail, ChangePassword, Tokens } from '@marea/core';
import { http } from '../client';
import { signOut } from './auth';

export async function fetchAccount(): Promise<Account> {
  return (await http.get<Account>('/account')).data;
}

/** The account that a mailed link opened, before this device signs in to it. */
export async function fetchAccountOf({ access_token }: Tokens): Promise<Account> {
  const headers = { Authorization: `Bearer ${access_token}` };
  return (await http.get<Account>('/account', { anonymous: true, headers })).data;
}

export async function changeEmail(input: ChangeEmail): Promise<Account> {
  return (await http.put<Account>('/account/email', input)).data;
}

export async function changePassword(input: ChangePassword): Promise<Account> {
  return (await http.put<Account>('/account/password', input)).data;
}

export async function resendConfirmation(): Promise<void> {
  await http.post('/account/confirmation', {});
}

export async function fetchExport(): Promise<AccountExport> {
  return (await http.get<AccountExport>('/account/export', { timeout: 120_000 })).data;
}

export async function deleteAccount(): Promise<void> {
  await http.post('/account/deletion', {});
  await signOut('deleted');
}
