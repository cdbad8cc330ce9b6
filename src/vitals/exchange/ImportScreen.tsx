import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { goBack } from '@/src/ui/go-back';
import { ListPage } from '@/src/ui/page/ListPage';
import { Row } from '@/src/ui/Row';
import { ImportSummary } from './ImportSummary';
import { useImport } from './use-import';

const words = copy.vitals.exchange.import;

export function ImportScreen(): ReactNode {
  const { stage, chooseFile, add } = useImport();
  const plan = 'plan' in stage ? stage.plan : undefined;
  const unreadable = (plan?.unreadable ?? []).map(({ rowNumber, problems }) => ({
    id: words.row(rowNumber),
    problems,
  }));

  function nextAction(): ReactNode {
    if (stage.name === 'working') return null;
    if (stage.name === 'done') return <Button label={copy.common.done} onPress={goBack} />;
    if (plan && plan.fresh.length > 0) return <Button label={words.add(plan.fresh.length)} onPress={() => add(plan)} />;
    return <Button label={stage.name === 'start' ? words.choose : words.chooseAnother} onPress={chooseFile} />;
  }

  return (
    <ListPage
      overline={copy.vitals.title}
      title={words.title}
      items={unreadable}
      sectionOf={() => words.unreadableRows}
      renderItem={({ id, problems }) => (
        <Row title={id} detail={problems.map(({ reason, detail }) => words.rowProblems[reason](detail)).join(' ')} />
      )}
      footer={nextAction()}
    >
      <ImportSummary stage={stage} />
    </ListPage>
  );
}
