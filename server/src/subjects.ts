import { account } from './account';
import { diary } from './diary';
import type { Subject } from './subject';
import { system } from './system';

export const subjects: Subject[] = [
  system,
  account,
  // Her own records.
  diary,
];
