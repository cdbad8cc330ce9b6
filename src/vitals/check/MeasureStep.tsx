import { unitFor } from '@halewise/core/users/units';
import type { VitalType } from '@halewise/core/vitals/measures';
import type { Reading } from '@halewise/core/vitals/reading';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { EnteredReading } from '@/src/alerts/judged';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useNewId } from '@/src/store/logs/hooks';
import { useUnits } from '@/src/store/preferences';
import { Button, ButtonRow } from '@/src/ui/Button';
import { useSubmit } from '@/src/ui/form/use-submit';
import { Page } from '@/src/ui/page/Page';
import { blankReading, enteredReading, readingForm, typedFrom } from '../entry/reading-form';
import { ValueFields } from '../entry/ValueFields';

interface MeasureStepProps {
  type: VitalType;
  /** What was given here before the person stepped back. */
  given?: Reading;
  overline: string;
  onBack?(): void;
  onMeasured(reading: EnteredReading): void;
  onSkip(): void;
  children?: ReactNode;
}

export function MeasureStep({ type, given, onMeasured, onSkip, children, ...header }: MeasureStepProps): ReactNode {
  const device = useDevice();
  const newId = useNewId();
  const [units] = useUnits();
  const form = useForm({
    resolver: zodResolver(readingForm),
    defaultValues: given ? typedFrom(given) : blankReading(newId, type, unitFor(type, units)),
  });
  const next = useSubmit(form, async (values) => onMeasured(enteredReading(values, device.now())));

  const footer = (
    <ButtonRow>
      <Button variant="secondary" className="grow" label={copy.vitals.check.cannotMeasure} onPress={onSkip} />
      <Button className="grow" label={copy.vitals.check.next} onPress={next} />
    </ButtonRow>
  );
  return (
    <Page {...header} title={copy.vitals.names[type]} subtitle={copy.vitals.form.tips[type]} footer={footer}>
      <ValueFields form={form} autoFocus />
      {children}
    </Page>
  );
}
