import { expect, it } from 'vitest';
import { findStandIns } from './standIns.mjs';

it('finds our test code and test libraries, and nothing else', () => {
  const tests = [
    'app/testing/fakeApi.ts',
    'app\\testing\\fakeAuth.ts',
    'core/src/cycle/estimate.test.ts',
    'node_modules/@notifee/react-native/jest-mock.js',
    'node_modules/fast-check/lib/fast-check.js',
  ];
  const product = ['app/src/App.tsx', 'node_modules/react-native-calendars/src/testIDs.js'];
  expect(findStandIns([...product, ...tests])).toEqual(tests);
});
