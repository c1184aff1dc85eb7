export const firstSync = {
  title: 'Fetching your diary',
  intro: 'This happens once on each device.',
  progress: (received: number, total: number): string =>
    `${received.toLocaleString('en')} of ${total.toLocaleString('en')} days`,
  carryOn: 'Carry on without waiting',
};
