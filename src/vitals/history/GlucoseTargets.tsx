import { fromStandardUnit } from '@halewise/core/vitals/measures';
import { meetsPregnancyTarget, PREGNANCY_GLUCOSE_TARGETS } from '@halewise/core/vitals/pregnancy-glucose';
import type { Reading } from '@halewise/core/vitals/reading';
import type { ReactNode } from 'react';
import { useWasMaternalAt } from '@/src/alerts/use-is-maternal';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { Badge } from '@/src/ui/Badge';
import { Card } from '@/src/ui/Card';
import { Stats } from '@/src/ui/Figure';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';

const words = copy.vitals.history;

/** The targets for diabetes in pregnancy, and how a reading stands against its own. */
export function GlucoseTargets({ reading }: { reading: Reading }): ReactNode {
  if (!useWasMaternalAt(reading) || reading.type !== 'glucose') return null;
  const isMet = meetsPregnancyTarget(reading);
  const targets = PREGNANCY_GLUCOSE_TARGETS.map(({ meal, below }) => ({
    label: copy.vitals.meals[meal],
    value: words.below(formatNumber(fromStandardUnit(below, reading.unit))),
  }));

  return (
    <>
      <SectionLabel title={words.glucoseTargets} note={isMet ? words.onTarget : undefined} />
      <Card>
        {isMet === false && <Badge tone="caution" label={words.aboveTarget} className="self-start" />}
        <Stats stats={targets} />
        <Text variant="caption">{words.targetsHint(reading.unit)}</Text>
      </Card>
    </>
  );
}
