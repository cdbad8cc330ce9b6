import { directionOf } from '@halewise/core/vitals/alerts';
import { decimalsOf, type VitalValues } from '@halewise/core/vitals/measures';
import type { Reading } from '@halewise/core/vitals/reading';
import type { Advice } from '@/src/i18n/advice';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';

type Numbers = Pick<VitalValues, 'value1' | 'value2'> & Partial<Pick<VitalValues, 'unit'>>;

/** "124/79" or "36.8". In a unit that is read to tenths, a whole number keeps its ".0". */
export function formatValues({ value1, value2, unit }: Numbers): string {
  if (value2) return `${formatNumber(value1)}/${formatNumber(value2)}`;
  return formatNumber(value1, unit && Number.isInteger(value1) ? decimalsOf(unit) : undefined);
}

export function formatWithUnit(values: Omit<VitalValues, 'type'>): string {
  const gap = values.unit === '%' || values.unit === '/min' ? '' : ' ';
  return formatValues(values) + gap + values.unit;
}

export function describeReading(reading: Reading): string {
  return `${copy.vitals.names[reading.type]} ${formatWithUnit(reading)}`;
}

export function alertTitle(alert: Reading, tense: 'present' | 'past' = 'present'): string {
  const level = alert.alertLevel === 'critical' ? 'critical' : 'warn';
  const figure = alert.type === 'bp' ? formatValues(alert) : formatWithUnit(alert);
  const state = copy.alerts.states[level][directionOf(alert)];
  return copy.alerts.titles[tense](copy.vitals.names[alert.type], state, figure);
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
