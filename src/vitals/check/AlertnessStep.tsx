import Brain from 'lucide-react-native/icons/brain';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import type { ReactNode } from 'react';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { DangerSignsLink } from './DangerSignsLink';

const words = copy.vitals.check.alertness;

export function AlertnessStep({
  overline,
  onAnswer,
}: {
  overline: string;
  onAnswer(isAlert: boolean): void;
}): ReactNode {
  return (
    <Page
      overline={overline}
      title={words.title}
      subtitle={words.lead}
      footer={<PhoneEmergencyButton variant="secondary" />}
    >
      <Rows>
        <Row icon={Brain} title={words.clear} onPress={() => onAnswer(true)} />
        <Row icon={CloudFog} tone="caution" title={words.confused} onPress={() => onAnswer(false)} />
      </Rows>
      <DangerSignsLink />
    </Page>
  );
}
