import { useEffect, useState } from 'react';
import { messageOf } from '@api/errors';
import { storage } from '@platform/storage';
import { accountKey } from '@store/accountData';
import { signedInId } from '@store/session';

interface Draft {
  text: string;
  setText(text: string): void;
  /** Why it could not be kept on the device. */
  error?: string;
}

/** What she has typed to one person, kept on the device until she sends it. */
export function useDraft(accountId: string, recipientId: string): Draft {
  const key = accountKey(accountId, `message-draft:${recipientId}`);
  const [text, setText] = useState<string>();
  const [error, setError] = useState<string>();

  useEffect(() => {
    storage.getItem(key).then(
      kept => setText(typed => typed ?? kept ?? ''),
      failure => setError(messageOf(failure)),
    );
  }, [key]);

  return {
    text: text ?? '',
    error,
    setText(next) {
      setText(next);
      if (signedInId() !== accountId) return;
      (next ? storage.setItem(key, next) : storage.removeItem(key)).then(
        () => setError(undefined),
        failure => setError(messageOf(failure)),
      );
    },
  };
}
