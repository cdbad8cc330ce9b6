import { calendarDate } from '@halewise/core/contracts/fields';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { Rows } from '@/src/ui/Card';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { Row } from '@/src/ui/Row';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';

const words = copy.pregnancy.end;
const endForm = z.object({ endedOn: calendarDate });

function EndForm({ pregnancy }: PregnancyProps): ReactNode {
  const { logs } = useServices();
  const today = useToday();
  const form = useForm({ resolver: zodResolver(endForm), defaultValues: { endedOn: today } });

  async function save({ endedOn }: z.output<typeof endForm>): Promise<void> {
    await logs.save(pregnancyLog, { ...pregnancy, status: 'ended', endedOn });
    router.dismissTo('/pregnancy');
  }

  return (
    <FormPage title={words.title} subtitle={words.message} form={form} submitLabel={words.submit} onSubmit={save}>
      <Rows>
        <Row icon={BellOff} {...words.effects.quiet} />
        <Row icon={Archive} {...words.effects.kept} />
        <Row icon={Leaf} {...words.effects.watched} />
      </Rows>
      <DateField control={form.control} name="endedOn" label={words.date} min={pregnancy.lmpDate} max={today} />
    </FormPage>
  );
}

export const EndScreen = forActivePregnancy(EndForm);
