import type { AssistantReply } from '@marea/core';
import { http } from '../client';

export async function askAssistant(input: string): Promise<AssistantReply> {
  return (await http.post<AssistantReply>('/assistant/match', { input })).data;
}
