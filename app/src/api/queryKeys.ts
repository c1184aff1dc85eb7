/** Keys hold no account id, since the cache is emptied on every change of account. */
export const queryKeys = {
  account: ['account'] as const,
};
