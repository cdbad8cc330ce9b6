import type { DrugPage } from '@halewise/core/drugs/drug';
import type { MyMedicine } from '@halewise/core/my-medicines/kept-review';
import { reminderLog } from '@halewise/core/reminders/reminder';
import { foldText } from '@halewise/core/text/fold';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDrugQuery } from '@/src/api/drugs';
import { copy } from '@/src/i18n/copy';
import { useEntries } from '@/src/store/logs/hooks';
import { Button, ButtonRow } from '@/src/ui/Button';
import { PageHeader } from '@/src/ui/page/PageHeader';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { ForYou } from '../review/ForYou';
import { useMyReview } from '../review/my-review';
import { useMedicineCheck } from '../review/use-medicine-check';
import { BoxedWarning } from './BoxedWarning';
import { drugParts } from './drug-parts';
import { JumpPage } from './JumpPage';

const words = copy.drugs.page;
const BRANDS_IN_HEADER = 3;

interface DrugProps {
  drug: DrugPage;
  /** The name that the person found it by. */
  name: string;
  own: MyMedicine | undefined;
}

/** A link's name counts only if it is one of the medicine's, so that no reminder names one medicine and means another. */
function knownName({ name, brands, otherNames }: DrugPage, linked = ''): string {
  return [...brands, ...otherNames].map(foldText).includes(foldText(linked)) ? linked : name;
}

function subtitleOf({ drug, name }: DrugProps): string | undefined {
  const names = [...new Set([name, ...drug.brands])].filter((other) => other !== drug.name);
  return names.length > 0 ? words.soldAs(names.slice(0, BRANDS_IN_HEADER)) : undefined;
}

function DrugButtons({ drug, name, own }: DrugProps): ReactNode {
  const params = { drugId: drug.id, name };
  const check = (): void => router.push({ pathname: '/interactions', params });
  const add = (): void =>
    router.push({ pathname: '/reminders/new', params: { ...params, labelSetId: drug.setId ?? undefined } });
  const main = own
    ? { label: words.myReminder, onPress: () => router.push(`/reminders/${own.key}`) }
    : { label: words.add, onPress: add };
  return (
    <ButtonRow>
      <Button variant="secondary" label={words.checkWith} onPress={check} className="grow !px-3" />
      <Button {...main} className="grow-[2] !px-3" />
    </ButtonRow>
  );
}

function Drug(props: DrugProps): ReactNode {
  const { drug, name, own } = props;
  const check = useMedicineCheck(own ?? { key: drug.id, name, drugId: drug.id });
  const { boxedWarning } = drug.sections;
  return (
    <JumpPage parts={drugParts(drug)} footer={<DrugButtons {...props} />}>
      <PageHeader
        overline={drug.class ?? copy.drugs.routes[drug.route]}
        title={drug.name}
        subtitle={subtitleOf(props)}
      />
      <ForYou check={check} />
      {boxedWarning ? <BoxedWarning text={boxedWarning} /> : null}
    </JumpPage>
  );
}

export function DrugScreen(): ReactNode {
  const { id, name } = useLocalSearchParams<{ id: string; name?: string }>();
  const own = useMyReview().medicines.find(({ drug, drugId }) => (drug?.id ?? drugId) === id);
  const hasReminder = useEntries(reminderLog).some(({ drugId }) => drugId === id);
  const query = useDrugQuery({ id, isOwn: hasReminder || own !== undefined });
  return (
    <WhenLoaded title={name ?? words.title} query={query}>
      {(drug) => <Drug drug={drug} name={knownName(drug, name)} own={own} />}
    </WhenLoaded>
  );
}
