import type { Subject } from '../subject';

export const requests: Subject = { name: 'requests', routes: [], tables: [] };
