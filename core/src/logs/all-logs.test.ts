import { expect, test } from 'vitest';
import { allLogs, logsByKind } from './all-logs';

test('every log has a kind of its own', () => {
  expect(logsByKind.size).toBe(allLogs.length);
});

test('no log has a grandparent, because a deletion on the server reaches only children', () => {
  expect(allLogs.filter((log) => log.parent?.log.parent)).toEqual([]);
});
