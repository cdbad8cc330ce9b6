import { expect, test } from 'vitest';
import { recentAlerts } from './emergency-card';

const now = new Date('2027-01-20T12:00:00Z');
const on = (day, alertLevel) => ({ takenAt: `2027-01-${day}T12:00:00.000Z`, alertLevel });

test('the card has the alerts of the last seven days, newest first', () => {
  const readings = [on(12, 'critical'), on(13, 'warn'), on(18, 'none'), on(19, 'warn')];

  expect(recentAlerts(readings, now)).toEqual([on(19, 'warn'), on(13, 'warn')]);
});

test('later warnings do not push a critical alert off the card', () => {
  const warnings = [15, 16, 17, 18, 19].map((day) => on(day, 'warn'));

  expect(recentAlerts([on(14, 'critical'), ...warnings], now)).toEqual([
    on(14, 'critical'),
    on(19, 'warn'),
    on(18, 'warn'),
    on(17, 'warn'),
    on(16, 'warn'),
  ]);
});
