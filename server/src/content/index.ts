import type { Subject } from '../subject';

export const content: Subject = { name: 'content', routes: [], tables: [] };
