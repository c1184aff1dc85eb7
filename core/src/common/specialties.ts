/** A fixed list, so that the assistant's referrals always match the Directory's filter. */
export const SPECIALTIES = [
  'Dermatology',
  'Fertility',
  'General practice',
  'Gynaecology',
  'Mental health',
  'Neurology',
  'Nutrition',
  'Obstetrics',
  'Sexual health',
] as const;

export type Specialty = (typeof SPECIALTIES)[number];
