import type { ReactElement, ReactNode } from 'react';
import { radius, size, space, themedStyles, typography } from '@theme/index';
import { Stack } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control's label above it, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!error && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" color="quiet">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export const useFieldStyles = themedStyles(colors => ({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  // Under 16, Safari on a phone zooms in on a focused field.
  value: {
    flex: 1,
    minWidth: 0,
    padding: space.md,
    borderRadius: radius.control,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
  },
}));
