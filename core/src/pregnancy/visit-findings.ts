import { judgeReading } from '../vitals/judge';
import { vitalsOf } from './check-up';
import type { AntenatalVisit } from './visit';

const ANAEMIA_BELOW_G_DL = 11;
const SEVERE_ANAEMIA_BELOW_G_DL = 7;

export type VisitFinding = 'proteinWithPressure' | 'severeAnaemia' | 'protein' | 'anaemia';

function haemoglobinFinding(haemoglobin: number): VisitFinding | null {
  if (haemoglobin < SEVERE_ANAEMIA_BELOW_G_DL) return 'severeAnaemia';
  return haemoglobin < ANAEMIA_BELOW_G_DL ? 'anaemia' : null;
}

function proteinFinding(visit: AntenatalVisit): VisitFinding | null {
  if (visit.urineProtein === 'none' || visit.urineProtein === 'trace') return null;
  const { bp } = vitalsOf(visit);
  const crossed = bp && judgeReading(bp, { ageMonths: null, isMaternal: true, thresholds: [] });
  return crossed?.direction === 'high' ? 'proteinWithPressure' : 'protein';
}

/** What her latest urine and haemoglobin results call for. `visits` are oldest first. */
export function visitFindings(visits: readonly AntenatalVisit[]): VisitFinding[] {
  const urineTested = visits.findLast(({ urineProtein }) => urineProtein);
  const haemoglobin = visits.findLast((visit) => visit.haemoglobin)?.haemoglobin;
  return [
    urineTested ? proteinFinding(urineTested) : null,
    haemoglobin ? haemoglobinFinding(haemoglobin) : null,
  ].filter((finding) => finding !== null);
}
