import type { Baby } from '../../baby/baby';
import { naturalId } from '../../logs/log';
import { healthProfileLog, type HealthProfile } from '../../users/health-profile';
import type { User } from '../../users/user';
import { hl7Concept, referenceTo, type Resource } from './resource';

/** A baby is a patient of its own, so that its vaccines and weights are never read as the parent's. */
export function patientResource(person: User | Baby): Resource {
  return {
    resourceType: 'Patient',
    id: person.id,
    name: person.name ? [{ text: person.name }] : undefined,
    telecom: 'email' in person ? [{ system: 'email', value: person.email }] : undefined,
    gender: person.sex ?? undefined,
    birthDate: person.birthDate ?? undefined,
  };
}

export function allergyResources(patientId: string, { id, allergies }: HealthProfile): Resource[] {
  return allergies.map(({ kind, name }, place) => ({
    resourceType: 'AllergyIntolerance',
    id: naturalId(id, healthProfileLog, `allergy/${place}`),
    clinicalStatus: hl7Concept('allergyintolerance-clinical', 'active'),
    category: kind === 'other' ? undefined : ['medication'],
    code: { text: name },
    patient: referenceTo(patientId),
  }));
}
