import type { Subject } from '../subject';

export const assistant: Subject = { name: 'assistant', routes: [], tables: [] };
