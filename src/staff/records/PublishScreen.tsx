import type { HospitalRecord } from '@halewise/core/records/record';
import { firstName } from '@halewise/core/users/user';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { goBack } from '@/src/ui/go-back';
import { Page } from '@/src/ui/page/Page';
import { FindPatient, type ConfirmedPatient } from './FindPatient';
import { RecordForm } from './RecordForm';

const words = copy.records.publish;

export function PublishScreen(): ReactNode {
  const [patient, setPatient] = useState<ConfirmedPatient | null>(null);
  const [published, setPublished] = useState<HospitalRecord | null>(null);

  if (!patient) return <FindPatient onFound={setPatient} />;
  if (!published) return <RecordForm patient={patient} onPublished={setPublished} />;
  return (
    <Page title={words.done} footer={<Button label={copy.common.done} onPress={goBack} />}>
      <Empty
        icon={Check}
        title={published.title}
        message={words.doneMessage(patient.name)}
        action={{
          variant: 'secondary',
          label: words.another(firstName(patient.name)),
          onPress: () => setPublished(null),
        }}
      />
    </Page>
  );
}
