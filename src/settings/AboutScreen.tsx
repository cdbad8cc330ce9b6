import Constants from 'expo-constants';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pill from 'lucide-react-native/icons/pill';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Fragment, type ReactNode } from 'react';
import { useEmergencyNumber } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { Passage } from '@/src/privacy/Passage';
import { Rows } from '@/src/ui/Card';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';

const words = copy.settings.about;

export function AboutScreen(): ReactNode {
  const emergencyNumber = useEmergencyNumber();
  const version = Constants.expoConfig?.version;

  return (
    <Page overline={copy.settings.title} title={words.title} subtitle={version && words.version(version)}>
      <SectionLabel title={words.limits} />
      <Rows>
        <Passage icon={Stethoscope} {...words.notADoctor} />
        <Passage icon={Siren} tone="danger" {...words.nobodyWatches(emergencyNumber)} />
        <Passage icon={PenLine} tone="caution" {...words.notReviewed} />
        <Passage icon={Pill} tone="violet" {...words.medicines} />
      </Rows>
      {[words.sources, words.credits].map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          <Rows>
            {rows.map((row) => (
              <Row key={row.title} {...row} />
            ))}
          </Rows>
        </Fragment>
      ))}
    </Page>
  );
}
