import { regionalFirstDay } from './weekStart';

test.each([
  ['GB', 1],
  ['ES', 1],
  ['US', 0],
  ['BR', 0],
  ['EG', 6],
  ['', 1],
])('weeks in "%s" start on weekday %i', (region, weekday) => {
  expect(regionalFirstDay(region)).toBe(weekday);
});
