export const discardQuestion = {
  title: 'Discard your changes?',
  body: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};
