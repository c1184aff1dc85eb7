import { expect, it } from 'vitest';
import { searchForm } from './text';

it('finds a phone’s curly apostrophe with a straight one', () => {
  expect(searchForm('Mum’s  Café')).toBe(searchForm("mum's cafe"));
});
