import { codeOf, SignedOutError } from '@api/errors';
import { queryClient } from '@api/queryClient';
import { queryKeys } from '@api/queryKeys';
import { fetchAccount, fetchAccountOf } from '@api/services/account';
import { decline, openLink, switchTo } from '@api/services/auth';
import { syncNow } from '@diary/device';
import { link } from '@i18n/account';
import type { Tokens, VerifyLink } from '@marea/core';
import { watchSignInLinks } from '@platform/signInLink';
import { showToast } from '@store/overlays';
import { signedInId, useSession } from '@store/session';
import { countUnsynced } from '@store/unsynced';
import { useEffect, useState } from 'react';

export type LinkStep =
  | { name: 'opening' }
  | { name: 'proof' | 'anew'; token: string }
  | { name: 'other'; tokens: Tokens; email: string | null; unsynced: number }
  | { name: 'failed'; error: unknown; retry: () => void };

export interface LinkFlow {
  /** Null when no link is being opened. */
  step: LinkStep | null;
  goTo(step: LinkStep): void;
  /** Rejects with a failure, for a form to show. */
  open(input: VerifyLink): Promise<void>;
  /** Shows progress, and then any failure with a way to try again. */
  start(input: VerifyLink): void;
  takeOther(tokens: Tokens): void;
  close(): void;
}

/** Says whose account it is, so that nobody keeps her diary in a stranger's unawares. */
async function announce(words: (email: string) => string): Promise<void> {
  const account = await queryClient
    .fetchQuery({ queryKey: queryKeys.account, queryFn: fetchAccount, staleTime: 0 })
    .catch(() => null);
  if (account?.email) showToast(words(account.email));
}

function createActions(goTo: (step: LinkStep | null) => void): Omit<LinkFlow, 'step' | 'close'> {
  function run(task: () => Promise<void>): void {
    goTo({ name: 'opening' });
    task().catch(error => goTo({ name: 'failed', error, retry: () => run(task) }));
  }

  async function open(input: VerifyLink): Promise<void> {
    const wasSignedIn = signedInId() !== undefined;
    let tokens: Tokens | null;
    try {
      tokens = await openLink(input);
    } catch (error) {
      if (codeOf(error) === 'proof_needed') return goTo({ name: 'proof', token: input.token });
      // The sign-in that this device remembered had ended, so the link is all that she has.
      if (wasSignedIn && error instanceof SignedOutError) return open(input);
      throw error;
    }
    if (tokens) {
      const other = await fetchAccountOf(tokens).catch(() => null);
      await syncNow();
      const presentId = signedInId();
      const unsynced = presentId ? await countUnsynced(presentId) : 0;
      return goTo({ name: 'other', tokens, email: other?.email ?? null, unsynced });
    }
    goTo(null);
    void announce(wasSignedIn ? link.confirmed : link.signedIn);
  }

  return {
    goTo,
    open,
    start: input => run(() => open(input)),
    takeOther: tokens =>
      run(async () => {
        await switchTo(tokens);
        goTo(null);
        void announce(link.signedIn);
      }),
  };
}

/** Catches mailed links, and walks through whatever the server asks for. */
export function useLinkFlow(): LinkFlow {
  const restored = useSession(session => session.status !== 'restoring');
  const [step, setStep] = useState<LinkStep | null>(null);
  const [actions] = useState(() => createActions(setStep));

  useEffect(
    () => (restored ? watchSignInLinks(token => actions.start({ token })) : undefined),
    [restored, actions],
  );

  function close(): void {
    // If the server cannot be told, the tokens are still forgotten here, and nobody else has them.
    if (step?.name === 'other') decline(step.tokens).catch(() => {});
    setStep(null);
  }
  return { ...actions, step, close };
}
