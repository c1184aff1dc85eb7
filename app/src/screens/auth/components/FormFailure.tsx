import { Notice } from '@components/ui';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';

/** The failure that belongs to no one field. */
export function FormFailure({ errors }: { errors: FieldErrors }): ReactElement | null {
  return errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null;
}
