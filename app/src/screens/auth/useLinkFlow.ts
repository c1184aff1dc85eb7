import { codeOf } from '@api/errors';
import { queryClient } from '@api/queryClient';
import { queryKeys } from '@api/queryKeys';
import { fetchAccount } from '@api/services/account';
import { openLink } from '@api/services/auth';
import { link } from '@i18n/account';
import type { VerifyLink } from '@marea/core';
import { noteSpentLink, watchSignInLinks } from '@platform/signInLink';
import { showToast } from '@store/overlays';
import { signedInId, useSession } from '@store/session';
import { useEffect, useState } from 'react';

export type LinkStep =
  | { name: 'opening' }
  | { name: 'ask' | 'proof' | 'anew'; token: string }
  | { name: 'failed'; error: unknown; retry: () => void };

export interface LinkFlow {
  /** Null when no link is being opened. */
  step: LinkStep | null;
  goTo(step: LinkStep | null): void;
  /** Rejects with a failure, for a form to show. */
  open(input: VerifyLink): Promise<void>;
  /** Shows progress, and then any failure with a way to try again. */
  start(input: VerifyLink): void;
}

/** Says whose account it is, so that nobody keeps her diary in a stranger's unawares. */
async function announce(words: (email: string) => string): Promise<void> {
  const account = await queryClient
    .fetchQuery({ queryKey: queryKeys.account, queryFn: fetchAccount, staleTime: 0 })
    .catch(() => null);
  if (account?.email) showToast(words(account.email));
}

function createActions(goTo: LinkFlow['goTo']): Omit<LinkFlow, 'step'> {
  async function open(input: VerifyLink): Promise<void> {
    const before = signedInId();
    try {
      await openLink(input);
    } catch (error) {
      if (codeOf(error) === 'proof_needed') return goTo({ name: 'proof', token: input.token });
      if (codeOf(error) === 'link_invalid') noteSpentLink(input.token);
      throw error;
    }
    noteSpentLink(input.token);
    goTo(null);
    if (!before) return announce(link.signedIn);
    return announce(before === signedInId() ? link.confirmed : link.switched);
  }

  function start(input: VerifyLink): void {
    goTo({ name: 'opening' });
    open(input).catch(error => goTo({ name: 'failed', error, retry: () => start(input) }));
  }

  return { goTo, open, start };
}

/** Catches mailed links, and walks through whatever the server asks for. */
export function useLinkFlow(): LinkFlow {
  const restored = useSession(session => session.status !== 'restoring');
  const [step, setStep] = useState<LinkStep | null>(null);
  const [actions] = useState(() => createActions(setStep));

  useEffect(() => {
    if (!restored) return undefined;
    return watchSignInLinks(token =>
      signedInId() ? setStep({ name: 'ask', token }) : actions.start({ token }),
    );
  }, [restored, actions]);

  return { ...actions, step };
}
