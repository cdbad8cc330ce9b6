import type { Baby } from '../../baby/baby';
import { vaccinationLog } from '../../baby/vaccination';
import { vaccineCard, type VaccineRecords } from '../../baby/vaccine-card';
import type { Vaccine } from '../../baby/vaccine-schedule';
import { naturalId } from '../../logs/log';
import type { CalendarDate } from '../../time/calendar';
import { referenceTo, type Resource } from './resource';

// A parent ticks a dose without saying which product was used, so a vaccine has a name and no code.
const FULL_NAMES: Record<Vaccine, string> = {
  bcg: 'BCG vaccine',
  hepb: 'Hepatitis B vaccine',
  opv0: 'Oral poliovirus vaccine, birth dose',
  dtp: 'Diphtheria, tetanus and pertussis vaccine',
  hib: 'Haemophilus influenzae type b vaccine',
  opv: 'Oral poliovirus vaccine',
  pcv: 'Pneumococcal conjugate vaccine',
  rota: 'Rotavirus vaccine',
  ipv: 'Inactivated poliovirus vaccine',
  measles: 'Measles vaccine',
  rubella: 'Rubella vaccine',
};

/** The doses that one baby was given, from the records of all the family's babies. */
export function immunizations(baby: Baby, records: VaccineRecords, today: CalendarDate): Resource[] {
  const isOwn = ({ babyId }: { babyId: string }): boolean => babyId === baby.id;
  const own = { vaccinations: records.vaccinations.filter(isOwn), growthEntries: records.growthEntries.filter(isOwn) };

  return vaccineCard(baby.birthDate, own, today)
    .filter(({ status }) => status === 'given')
    .map(({ key, scheduled, givenOn }) => ({
      resourceType: 'Immunization',
      id: naturalId(baby.id, vaccinationLog, key),
      status: 'completed',
      vaccineCode: { text: scheduled ? FULL_NAMES[scheduled.vaccine] : key },
      patient: referenceTo(baby.id),
      occurrenceDateTime: givenOn,
      primarySource: false,
      protocolApplied: scheduled ? [{ doseNumberPositiveInt: scheduled.number }] : undefined,
    }));
}
