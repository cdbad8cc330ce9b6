import { formatPatientCode } from '@halewise/core/users/patient-code';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRenewPatientCodeMutation } from '@/src/api/records';
import { copy } from '@/src/i18n/copy';
import { useUser } from '@/src/store/hooks';
import { Card, Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { useToast } from '@/src/ui/overlay/toast';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { useAction } from '@/src/ui/use-action';
import { QrCode } from './QrCode';

const words = copy.records.code;

export function PatientCodeScreen(): ReactNode {
  const { name, patientCode } = useUser();
  const [renewCode] = useRenewPatientCodeMutation();
  const confirm = useConfirm();
  const toast = useToast();
  const renew = useAction(async () => {
    if (!(await confirm(words.renewQuestion))) return;
    await renewCode().unwrap();
    toast(words.renewed);
  });

  return (
    <Page title={words.title} subtitle={words.lead}>
      <Card className="items-center">
        <QrCode text={patientCode} label={words.qr} />
        <View className="items-center">
          <Text variant="display" aria-label={[...patientCode].join(' ')} className="text-center" selectable>
            {formatPatientCode(patientCode)}
          </Text>
          <Text className="text-center">{name}</Text>
        </View>
      </Card>
      <Hint>{words.hint}</Hint>
      <Rows>
        <Row icon={Eye} tone="blue" title={copy.records.lookUps.title} onPress={() => router.push('/look-ups')} />
        <Row icon={RefreshCw} title={words.renew} detail={words.renewDetail} onPress={renew.run} />
      </Rows>
    </Page>
  );
}
