import { codeOf, messageOf } from '@api/errors';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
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

/** Puts a refusal beside the field that its code is about, and any other failure on `root`. */
export function showOnForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  fieldByCode: Record<string, Path<Values>> = {},
): void {
  form.setError(fieldByCode[codeOf(error) ?? ''] ?? 'root', { message: messageOf(error) });
}
