import { mayBeUnderWay, pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { selectBirthRecords } from '@/src/alerts/maternal';
import { BabyRow } from '@/src/baby/BabyRow';
import { selectBabies } from '@/src/baby/select';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useAppSelector, useServices } from '@/src/store/hooks';
import { useEntry } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { Card, Rows } from '@/src/ui/Card';
import { Stats } from '@/src/ui/Figure';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useAction } from '@/src/ui/use-action';
import { useLastKnown } from '@/src/ui/use-last-known';
import type { PregnancyProps } from '../for-pregnancy';
import { PostnatalRow } from '../postnatal/PostnatalRow';
import { SummaryRow } from '../report/SummaryRow';
import { selectActivePregnancy, selectBirths, usePregnancyRecords } from '../select';
import { VisitRow } from '../visits/VisitRow';
import { describeSpan, pregnancyFacts } from './pregnancy-facts';
import { useDeletePregnancy } from './use-delete-pregnancy';

const words = copy.pregnancy.earlier;

function ReopenButton({ pregnancy }: PregnancyProps): ReactNode {
  const { logs } = useServices();
  const today = useToday();
  const hasActive = useAppSelector(selectActivePregnancy) !== undefined;
  const hasBaby = useAppSelector(selectBirthRecords).babies.some(({ pregnancyId }) => pregnancyId === pregnancy.id);
  const reopen = useAction(async () => {
    await logs.save(pregnancyLog, { ...pregnancy, status: 'active', deliveryDate: undefined, endedOn: undefined });
    router.dismissTo('/pregnancy');
  });
  if (hasActive || hasBaby || !mayBeUnderWay(pregnancy, today)) return null;
  return <Button variant="quiet" label={words.reopen} onPress={reopen.run} />;
}

function EarlierPregnancy({ pregnancy }: PregnancyProps): ReactNode {
  const today = useToday();
  const { visits } = usePregnancyRecords(pregnancy.id);
  const birth = useAppSelector(selectBirths).find(({ id }) => id === pregnancy.id);
  const babies = useAppSelector(selectBabies).filter(({ pregnancyId }) => pregnancyId === pregnancy.id);
  const confirm = useConfirm();
  const deletePregnancy = useDeletePregnancy();
  const remove = useAction(async () => (await confirm(words.deleteQuestion)) && deletePregnancy(pregnancy.id));

  return (
    <Page overline={describeSpan(pregnancy)} title={words.one}>
      <Card>
        <Stats stats={pregnancyFacts(pregnancy, today)} />
      </Card>
      <Rows>
        {babies.map((baby) => (
          <BabyRow key={baby.id} baby={baby} />
        ))}
        {birth && <PostnatalRow birth={birth} />}
        <SummaryRow id={pregnancy.id} />
      </Rows>
      {visits.length > 0 && (
        <>
          <SectionLabel title={copy.pregnancy.visits.title} />
          <Rows>
            {visits.map((visit) => (
              <VisitRow key={visit.id} pregnancy={pregnancy} visit={visit} today={today} />
            ))}
          </Rows>
        </>
      )}
      <ReopenButton pregnancy={pregnancy} />
      <Button variant="destructive" icon={Trash} label={words.delete} onPress={remove.run} />
    </Page>
  );
}

export function EarlierPregnancyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pregnancy = useLastKnown(useEntry(pregnancyLog, id));
  return pregnancy ? <EarlierPregnancy pregnancy={pregnancy} /> : <GonePage />;
}
