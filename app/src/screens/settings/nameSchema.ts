import { fields } from '@i18n/account';
import { profileFieldsSchema } from '@marea/core';

/** A profile may be nameless, which leads to Onboarding. A form may not make it so. */
export const nameSchema = profileFieldsSchema.shape.display_name.refine(
  name => name !== '',
  fields.nameMissing,
);
