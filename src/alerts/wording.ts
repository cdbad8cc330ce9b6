import { directionOf } from '@halewise/core/vitals/alerts';
import type { VitalValues } from '@halewise/core/vitals/measures';
import type { Reading } from '@halewise/core/vitals/reading';
import type { Advice } from '@/src/i18n/advice';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';

/** "124/79" or "36.8", as it was typed. */
export function formatValues({ value1, value2 }: Pick<VitalValues, 'value1' | 'value2'>): string {
  return value2 ? `${formatNumber(value1)}/${formatNumber(value2)}` : formatNumber(value1);
}

export function formatWithUnit(values: Omit<VitalValues, 'type'>): string {
  const gap = values.unit === '%' || values.unit === '/min' ? '' : ' ';
  return formatValues(values) + gap + values.unit;
}

export function describeReading(reading: Reading): string {
  return `${copy.vitals.names[reading.type]} ${formatWithUnit(reading)}`;
}

export function alertTitle(alert: Reading): string {
  const level = alert.alertLevel === 'critical' ? 'critical' : 'warn';
  const figure = alert.type === 'bp' ? formatValues(alert) : formatWithUnit(alert);
  return copy.alerts.title(copy.vitals.names[alert.type], copy.alerts.states[level][directionOf(alert)], figure);
}

export function adviceFor(alert: Reading, isMaternal: boolean): Advice {
  const key = `${alert.type}-${directionOf(alert)}` as const;
  return { ...copy.alerts.advice[key], ...(isMaternal && copy.alerts.maternalAdvice[key]) };
}

/** The one or two sentences that go under an alert's title. */
export function alertMessage(alert: Reading, isMaternal: boolean): string {
  const isCritical = alert.alertLevel === 'critical';
  if (alert.isBackdated) return isCritical ? copy.alerts.backdatedCritical : copy.alerts.backdatedWarning;
  const advice = adviceFor(alert, isMaternal);
  return isCritical ? advice.critical : advice.warn;
}
