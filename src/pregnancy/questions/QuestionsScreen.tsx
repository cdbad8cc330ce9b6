import { questionLog, type VisitQuestion } from '@halewise/core/pregnancy/visit';
import { router } from 'expo-router';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { ListPage } from '@/src/ui/page/ListPage';
import { RoundButton } from '@/src/ui/RoundButton';
import { TickRow } from '@/src/ui/Tick';
import { useAction } from '@/src/ui/use-action';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';
import { usePregnancyRecords } from '../select';

const words = copy.pregnancy.questions;

function QuestionRow({ question }: { question: VisitQuestion }): ReactNode {
  const { logs } = useServices();
  const tick = useAction((isAsked: boolean) => logs.save(questionLog, { ...question, isAsked }));
  const detail = useIsUnsent(question.id) ? copy.common.waitingToSync : undefined;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <TickRow title={question.text} detail={detail} isTicked={question.isAsked} onChange={tick.run} />
      </View>
      <RoundButton
        icon={Pencil}
        label={words.editOne(question.text)}
        onPress={() => router.push(`/pregnancy/question?entryId=${question.id}`)}
      />
    </View>
  );
}

function Questions({ pregnancy }: PregnancyProps): ReactNode {
  const { sync } = useServices();
  const { questions } = usePregnancyRecords(pregnancy.id);
  return (
    <ListPage
      overline={copy.pregnancy.title}
      title={words.title}
      items={[...questions.filter(({ isAsked }) => !isAsked), ...questions.filter(({ isAsked }) => isAsked)]}
      sectionOf={({ isAsked }) => (isAsked ? words.sections.asked : words.sections.open)}
      renderItem={(question) => <QuestionRow question={question} />}
      empty={<Empty icon={MessageCircleQuestionMark} tone="rose" {...words.empty} />}
      onRefresh={sync.run}
      footer={<Button icon={Plus} label={words.add} onPress={() => router.push('/pregnancy/question')} />}
    >
      <SyncNotice />
    </ListPage>
  );
}

export const QuestionsScreen = forActivePregnancy(Questions);
