import type { TextInputProps } from 'react-native';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export const emailInput: TextInputProps = {
  ...verbatim,
  inputMode: 'email',
  autoComplete: 'email',
};

export const currentPasswordInput: TextInputProps = {
  ...verbatim,
  secureTextEntry: true,
  autoComplete: 'current-password',
};

export const newPasswordInput: TextInputProps = {
  ...currentPasswordInput,
  autoComplete: 'new-password',
};
