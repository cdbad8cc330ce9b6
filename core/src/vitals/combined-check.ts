import { levelOf, type Person } from './judge';
import { standardValue, typeOfMeasure, type Measure, type VitalValues } from './measures';
import { news2Points, scoreNews2, type News2Band, type News2Part, type News2Set } from './news2';

const SCORED_FROM_MONTHS = 16 * 12;

export type CheckAnswers = Pick<News2Set, 'spo2Scale' | 'onOxygen' | 'alert'>;

export type NextStep = 'emergency' | 'urgent' | 'today' | 'unscored' | 'incomplete' | 'watch' | 'settled';

export interface CheckScore {
  total: number;
  band: News2Band;
  points: Record<News2Part, number | null>;
  isPartial: boolean;
}

export interface CheckResult {
  nextStep: NextStep;
  /** Null for those whom NEWS2 was not made for: under 16, pregnant, or just after a pregnancy. */
  score: CheckScore | null;
}

function scoreOf(readings: VitalValues[], answers: CheckAnswers): CheckScore {
  function valueOf(measure: Measure): number | undefined {
    const reading = readings.find(({ type }) => type === typeOfMeasure(measure));
    return reading && standardValue(reading, measure);
  }
  const set = {
    ...answers,
    resp: valueOf('resp'),
    spo2: valueOf('spo2'),
    systolic: valueOf('systolic'),
    pulse: valueOf('hr'),
    tempC: valueOf('temp'),
  };
  const points = news2Points(set);
  return { ...scoreNews2(set), points, isPartial: Object.values(points).includes(null) };
}

/** The next step follows the worse of the score and each reading's own level: 200/125 scores nothing. */
export function combinedCheck(readings: VitalValues[], answers: CheckAnswers, person: Person): CheckResult {
  const isScored = !person.isMaternal && (person.ageMonths ?? Infinity) >= SCORED_FROM_MONTHS;
  const score = isScored ? scoreOf(readings, answers) : null;
  const levels = readings.map((reading) => levelOf(reading, person));

  function nextStep(): NextStep {
    if (levels.includes('critical') || answers.alert === false || score?.band === 'high') return 'emergency';
    if (score && score.band !== 'low') return 'urgent';
    if (levels.includes('warn')) return person.isMaternal ? 'urgent' : 'today';
    if (!score) return 'unscored';
    if (score.isPartial) return 'incomplete';
    return score.total > 0 ? 'watch' : 'settled';
  }
  return { nextStep: nextStep(), score };
}
