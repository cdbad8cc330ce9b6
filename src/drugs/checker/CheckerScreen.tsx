import { MAX_CHECKED_DRUGS, MIN_CHECKED_DRUGS } from '@halewise/core/drugs/interaction';
import type { MyMedicine } from '@halewise/core/my-medicines/kept-review';
import { useLocalSearchParams } from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Chip, ChipCloud } from '@/src/ui/Chip';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import type { ChosenDrug } from '../chosen-drug';
import { useMyReview } from '../review/my-review';
import { CheckedPairs } from './CheckedPairs';
import { usePickDrug } from './use-pick-drug';

const words = copy.drugs.checker;

/** The person's medicines that are not in the check yet, each once however many reminders it has. */
function leftOut(medicines: MyMedicine[], chosen: ChosenDrug[]): ChosenDrug[] {
  const names = new Map(medicines.flatMap(({ drug, name }) => (drug ? [[drug.id, name]] : [])));
  for (const { id } of chosen) names.delete(id);
  return [...names].map(([id, name]) => ({ id, name }));
}

export function CheckerScreen(): ReactNode {
  const { drugId, name } = useLocalSearchParams<{ drugId?: string; name?: string }>();
  const [chosen, setChosen] = useState<ChosenDrug[]>(drugId && name ? [{ id: drugId, name }] : []);
  const mine = leftOut(useMyReview().medicines, chosen);
  const pickDrug = usePickDrug();
  const room = MAX_CHECKED_DRUGS - chosen.length;

  async function add(): Promise<void> {
    const drug = await pickDrug(mine);
    if (drug) setChosen([...chosen, drug]);
  }

  const [first] = chosen;
  const hasEnough = chosen.length >= MIN_CHECKED_DRUGS;
  const prompt = first
    ? { message: words.oneMore(first.name) }
    : {
        message: words.start(MIN_CHECKED_DRUGS, MAX_CHECKED_DRUGS),
        action: { icon: Plus, label: words.add, onPress: add },
      };
  return (
    <Page overline={copy.drugs.overline} title={words.title}>
      {first && (
        <ChipCloud>
          {chosen.map((drug, place) => (
            <Chip
              key={place}
              label={drug.name}
              spokenLabel={words.remove(drug.name)}
              trailingIcon={X}
              onPress={() => setChosen(chosen.filter((_drug, other) => other !== place))}
            />
          ))}
          {room > 0 && <Chip isSelected icon={Plus} label={copy.common.add} spokenLabel={words.add} onPress={add} />}
        </ChipCloud>
      )}
      {room === 0 && <Hint>{words.full(MAX_CHECKED_DRUGS)}</Hint>}
      {hasEnough ? (
        <CheckedPairs drugs={chosen} />
      ) : (
        <Empty icon={Blend} tone="violet" title={words.question} {...prompt} />
      )}
      {!hasEnough && mine.length > 0 && mine.length <= room && (
        <Rows>
          <Row
            icon={Pill}
            tone="violet"
            title={words.addMine}
            detail={mine.map((drug) => drug.name).join(', ')}
            onPress={() => setChosen([...chosen, ...mine])}
          />
        </Rows>
      )}
    </Page>
  );
}
