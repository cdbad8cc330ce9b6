import type { ReportedSymptom, Urgency } from '@halewise/core/symptoms/check';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import type { Tone } from '@/src/ui/tokens';

export const URGENCY_TONES: Record<Urgency, Tone> = { self_care: 'accent', see_doctor: 'caution', emergency: 'danger' };

export function describeCourse({ durationHours, severity }: Omit<ReportedSymptom, 'id'>): string {
  const { durations, severities } = copy.symptoms;
  const duration = durations.find(({ value }) => value >= durationHours) ?? durations.at(-1);
  return joinDetails(severities[severity], duration?.label);
}

/** "sore throat, fever, COPD": names as they stand inside a sentence. */
export function inSentence(names: string[]): string {
  return names.map((name) => name.replace(/^[A-Z](?![A-Z])/, (first) => first.toLowerCase())).join(', ');
}

/** "Sore throat, fever". */
export function listNames(items: { name: string }[]): string {
  return inSentence(items.map(({ name }) => name)).replace(/^./, (first) => first.toUpperCase());
}
