import type { Sex } from '../users/user';
import type { BodyArea } from './symptom';

/** Who can have a symptom. Both ends of the ages are included. */
export interface Audience {
  sex?: 'female' | 'male';
  ages?: [from: number, to: number];
}

export const CAN_BE_PREGNANT: Audience = { sex: 'female', ages: [12, 55] };

export const AREA_AUDIENCES: Partial<Record<BodyArea, Audience>> = {
  women: { sex: 'female', ages: [10, Infinity] },
  men: { sex: 'male' },
  pregnancy: CAN_BE_PREGNANT,
  baby: { ages: [0, 3] },
};

/** What is not known rules nothing out, and neither does the sex `other`. */
export function suits({ sex, ages }: Audience, person: { age?: number; sex?: Sex }): boolean {
  const fitsSex = !sex || !person.sex || person.sex === 'other' || person.sex === sex;
  const fitsAge = !ages || person.age === undefined || (person.age >= ages[0] && person.age <= ages[1]);
  return fitsSex && fitsAge;
}
