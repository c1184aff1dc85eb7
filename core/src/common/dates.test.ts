import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { anyDate, seeded, ZONES } from '../../testing/cycles';
import {
  addDays,
  datesBetween,
  daysBetween,
  earliestToday,
  formatDate,
  latestToday,
  localDate,
  localNoon,
} from './dates';

const travelTo = zone => vi.stubEnv('TZ', zone);
afterEach(() => vi.unstubAllEnvs());

it('keeps 25 May when it is logged in Los Angeles and reopened in Auckland', () => {
  const instant = new Date('2026-05-26T04:00:00Z');
  travelTo('America/Los_Angeles');
  const logged = localDate(instant);
  travelTo('Pacific/Auckland');
  expect(localDate(instant)).toBe('2026-05-26');
  expect(formatDate(logged)).toBe('25 May 2026');
});

it('is still 27 October in Los Angeles at 02:00 UTC on the 28th', () => {
  travelTo('America/Los_Angeles');
  expect(localDate(new Date('2026-10-28T02:00:00Z'))).toBe('2026-10-27');
});

it('counts 8 days from 1 to 9 March in New York, across the clock change', () => {
  travelTo('America/New_York');
  expect(daysBetween('2026-03-01', '2026-03-09')).toBe(8);
});

it('is on the new day at 00:01', () => {
  travelTo('Europe/London');
  expect(localDate(new Date('2026-06-30T22:59:00Z'))).toBe('2026-06-30');
  expect(localDate(new Date('2026-06-30T23:01:00Z'))).toBe('2026-07-01');
});

it('knows leap days', () => {
  expect(datesBetween('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect(addDays('2100-02-28', 1)).toBe('2100-03-01');
});

describe.each(ZONES)('in %s', zone => {
  it('takes every day of a leap year through a picker unchanged', () => {
    travelTo(zone);
    const year = datesBetween('2028-01-01', '2028-12-31');
    expect(year).toHaveLength(366);
    expect(year.map(date => localDate(localNoon(date)))).toEqual(year);
  });

  it('adds days as the wall calendar does', () => {
    travelTo(zone);
    fc.assert(
      fc.property(anyDate, fc.integer({ min: -800, max: 800 }), (date, days) => {
        const wall = localNoon(date);
        wall.setDate(wall.getDate() + days);
        expect(addDays(date, days)).toBe(localDate(wall));
        expect(daysBetween(date, addDays(date, days))).toBe(days);
      }),
      seeded,
    );
  });

  it('has a today that the server accepts', () => {
    travelTo(zone);
    fc.assert(
      fc.property(fc.integer({ min: 1.6e12, max: 2e12 }), now => {
        const today = localDate(new Date(now));
        expect(earliestToday(now) <= today && today <= latestToday(now)).toBe(true);
      }),
      seeded,
    );
  });
});
