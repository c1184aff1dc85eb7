import { expect, test } from 'vitest';
import { LIMITS } from '../common/limits';
import { isArticleLink, reelTextSchema, refuseReelFile } from './index';

test.each([
  ['https://example.test', true],
  ['HTTPS://example.test/a@b?c#d', true],
  ['http://example.test', false],
  ['javascript:alert(1)', false],
  ['marea://link', false],
  ['//example.test', false],
  ['https://', false],
  ['https://trusted.test@other.test/', false],
])('the link %s is allowed: %s', (address, allowed) => {
  expect(isArticleLink(address)).toBe(allowed);
});

test('a video may be exactly at the limit, and no larger', () => {
  expect(refuseReelFile('video', { type: 'video/mp4', size: LIMITS.reelBytes })).toBeUndefined();
  expect(refuseReelFile('video', { size: LIMITS.reelBytes + 1 })?.message).toBe(
    'A video can be at most 100 MB.',
  );
});

test('a file of which the device knows nothing is left to the server', () => {
  expect(refuseReelFile('poster', {})).toBeUndefined();
});

test('a title and a category are tidied', () => {
  expect(reelTextSchema.parse({ title: ' Two\n words ', category: 'Stress ' })).toEqual({
    title: 'Two words',
    category: 'Stress',
  });
});
