import { moodLog, moodStep } from '@halewise/core/pregnancy/mood';
import { router, useLocalSearchParams } from 'expo-router';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { useEntry } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { goBack } from '@/src/ui/go-back';
import { Hint } from '@/src/ui/Hint';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { SelfHarmBanner } from './SelfHarmBanner';

const words = copy.pregnancy.mood;

export function MoodStepScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const check = useEntry(moodLog, id);
  if (!check) return <GonePage />;

  const step = moodStep(check);
  const findSomeone = { label: copy.pregnancy.findSomeone, onPress: () => router.push('/care') };
  return (
    <Page
      overline={formatDate(check.date)}
      title={words.stepTitle}
      footer={<Button variant="secondary" label={copy.common.done} onPress={goBack} />}
    >
      <Empty
        icon={CloudSun}
        tone="violet"
        {...words.steps[step]}
        action={{ ...findSomeone, variant: step === 'talkToSomeone' ? 'primary' : 'secondary' }}
      />
      <SelfHarmBanner />
      <Hint>{words.notADiagnosis}</Hint>
    </Page>
  );
}
