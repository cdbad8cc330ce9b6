import type { Reminder } from '@halewise/core/reminders/reminder';
import { stockCount, stockLog, type StockCount } from '@halewise/core/reminders/stock';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { useServices } from '@/src/store/hooks';
import { useEntries } from '@/src/store/logs/hooks';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { typedNumber } from '@/src/ui/form/typed-number';
import { goBack } from '@/src/ui/go-back';
import { GonePage } from '@/src/ui/page/GonePage';
import { ofReminder } from '../dose-logs';
import { useRoutedReminder } from '../use-routed-reminder';
import { useStockLevel } from './stock-levels';

const words = copy.reminders.stock;
const USUAL = { perDose: 1, warnDays: 7 };

const stockForm = z.object({
  amount: typedNumber.pipe(stockCount.shape.amount),
  perDose: typedNumber.pipe(stockCount.shape.perDose),
  warnDays: typedNumber.pipe(stockCount.shape.warnDays),
});

function StockForm({ reminder }: { reminder: Reminder }): ReactNode {
  const { logs, device } = useServices();
  const askForNotices = useAskForNotices();
  const level = useStockLevel(reminder.id);
  const [stock] = ofReminder(useEntries(stockLog), reminder.id);
  const { perDose, warnDays } = stock?.count ?? USUAL;
  const form = useForm({
    resolver: zodResolver(stockForm),
    defaultValues: {
      amount: level ? formatNumber(level.left) : '',
      perDose: formatNumber(perDose),
      warnDays: formatNumber(warnDays),
    },
  });
  const { control } = form;

  async function save(count: StockCount | null): Promise<void> {
    await logs.save(stockLog, { id: logs.idFor(stockLog, reminder.id), reminderId: reminder.id, count });
    if (count) await askForNotices();
    goBack();
  }

  return (
    <FormPage
      overline={reminder.drugName}
      title={words.title}
      form={form}
      submitLabel={words.save}
      onSubmit={(values) => save({ ...values, countedAt: device.now().toISOString() })}
      deletion={level && { label: words.stop, question: words.stopQuestion, run: () => save(null) }}
    >
      <TextField control={control} name="amount" label={words.amount} hint={words.amountHint} inputMode="decimal" />
      <TextField control={control} name="perDose" label={words.perDose} inputMode="decimal" />
      <TextField
        control={control}
        name="warnDays"
        label={words.warnDays}
        unit={copy.reminders.form.daysUnit}
        inputMode="numeric"
      />
    </FormPage>
  );
}

export function StockScreen(): ReactNode {
  const reminder = useRoutedReminder();
  return reminder ? <StockForm reminder={reminder} /> : <GonePage />;
}
