import type { Doctor } from '@halewise/core/care/doctor';
import type { FacilityMatch } from '@halewise/core/care/search';
import type { FacilityTime } from '@halewise/core/care/slot';
import { localDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { formatDistance } from '@/src/map/distance';
import { FACILITY_ICONS } from '@/src/map/facility-icons';
import { initialsOf, Monogram } from '@/src/ui/Avatar';
import { Row } from '@/src/ui/Row';
import { AverageRating } from '@/src/ui/Stars';
import { Text } from '@/src/ui/Text';
import { useIsLargeText } from '@/src/ui/use-is-large-text';
import { formatSoon } from './visit-time';

function NextFree({ at }: { at: FacilityTime }): ReactNode {
  const today = localDate(useDevice().now());
  return (
    <Text variant="label" color="accent">
      {copy.care.nextFree(formatSoon(at, today))}
    </Text>
  );
}

interface DoctorRowProps {
  doctor: Doctor;
  /** The facility and how far it is, where the list does not already say. */
  where?: string;
  /** A list of one specialty does not repeat it. */
  isSpecialtyKnown?: boolean;
  href?: string;
}

export function DoctorRow({
  doctor,
  where,
  isSpecialtyKnown,
  href = `/care/doctors/${doctor.id}`,
}: DoctorRowProps): ReactNode {
  const { name, specialty, ratingAvg, ratingCount, nextFree } = doctor;
  const isLargeText = useIsLargeText();
  return (
    <Row
      leading={!isLargeText && <Monogram text={initialsOf(name)} />}
      title={name}
      detail={isSpecialtyKnown ? undefined : copy.care.specialties[specialty]}
      trailing={ratingCount > 0 && <AverageRating average={ratingAvg} />}
      onPress={() => router.push(href)}
    >
      {where ? <Text variant="caption">{where}</Text> : null}
      {nextFree ? <NextFree at={nextFree} /> : <Text variant="label">{copy.care.noFreeTimes}</Text>}
    </Row>
  );
}

export function FacilityRow({ facility }: { facility: FacilityMatch }): ReactNode {
  const { id, name, kind, metres, ratingAvg, ratingCount, nextFree } = facility;
  return (
    <Row
      icon={FACILITY_ICONS[kind]}
      tone="blue"
      title={name}
      detail={joinDetails(copy.map.facility.kinds[kind], formatDistance(metres))}
      trailing={ratingCount > 0 && <AverageRating average={ratingAvg} />}
      onPress={() => router.push(`/care/facilities/${id}`)}
    >
      {nextFree && <NextFree at={nextFree} />}
    </Row>
  );
}
