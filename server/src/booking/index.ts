import type { Subject } from '../subject';

export const booking: Subject = { name: 'booking', routes: [], tables: [] };
