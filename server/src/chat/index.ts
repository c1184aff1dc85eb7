import type { Subject } from '../subject';

export const chat: Subject = { name: 'chat', routes: [], tables: [] };
