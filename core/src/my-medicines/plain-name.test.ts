import { expect, test } from 'vitest';
import { plainName } from './plain-name';

test.each([
  [' Warfarin  5 mg ', 'warfarin'],
  ['Warfarin 5 mg (pink)', 'warfarin'],
  ['Tretinoin 0,05%', 'tretinoin'],
  ['Vitamin B12 1000mcg', 'vitamin b12'],
  ['Tylenol 3', 'tylenol 3'],
  ['Tylenol PM', 'tylenol pm'],
])('“%s” is plainly “%s”', (name, plain) => {
  expect(plainName(name)).toBe(plain);
});
