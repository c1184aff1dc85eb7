import type { Subject } from '../subject';

export const diary: Subject = { name: 'diary', routes: [], tables: [] };
