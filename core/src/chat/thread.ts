type Numbered = { number: number };

/** Each message once, oldest first, however pages and pushes overlapped. */
export function mergeMessages<Item extends Numbered>(known: Item[], arrived: Item[]): Item[] {
  const byNumber = new Map([...arrived, ...known].map(message => [message.number, message]));
  return [...byNumber.values()].sort((a, b) => a.number - b.number);
}

/** The last number before the first gap in a merged thread, which is where to catch up from. */
export function completeUpTo(thread: Numbered[]): number {
  return thread.find(({ number }, index) => thread[index + 1]?.number !== number + 1)?.number ?? 0;
}
