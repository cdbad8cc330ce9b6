import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useRequestDeletionCodeMutation } from '@/src/api/deletion';
import { copy } from '@/src/i18n/copy';
import { ConnectionNotice } from '@/src/offline/SyncNotice';
import { useAppSelector, useUser } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { useSheet } from '@/src/ui/overlay/sheets';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';
import { Passage } from '../Passage';
import { DeletionCodeForm } from './DeletionCodeForm';

const words = copy.privacy.deletion;

export function DeleteAccountScreen(): ReactNode {
  const { role, email } = useUser();
  const openSheet = useSheet();
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const [requestCode, { isLoading }] = useRequestDeletionCodeMutation();
  const sendCode = (): Promise<void> => requestCode().unwrap();

  const askForCode = useAction(async () => {
    await sendCode();
    await openSheet(words.confirmTitle, () => <DeletionCodeForm email={email} sendCode={sendCode} />);
  });

  return (
    <Page
      overline={copy.settings.title}
      title={words.title}
      subtitle={words.lead}
      footer={<Button variant="critical" label={words.sendCode} isBusy={isLoading} onPress={askForCode.run} />}
    >
      {isExpired && <ConnectionNotice />}
      <Rows>
        <Passage icon={LogOut} tone="danger" title={words.atOnce} text={words.effects[role].atOnce} />
        <Passage icon={Trash} tone="danger" title={words.erased} text={words.effects[role].erased} />
        <Passage icon={Archive} tone="blue" title={words.kept} text={words.effects[role].kept} />
      </Rows>
      <Rows>
        <Row icon={Download} {...words.exportFirst} onPress={() => router.push('/settings/export')} />
      </Rows>
    </Page>
  );
}
