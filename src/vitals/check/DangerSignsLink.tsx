import { babyLog } from '@halewise/core/baby/baby';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useEntries } from '@/src/store/logs/hooks';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';

/** For anyone who has recorded a pregnancy or a baby, however it went. */
export function DangerSignsLink(): ReactNode {
  const recorded = useEntries(pregnancyLog).length + useEntries(babyLog).length;
  if (recorded === 0) return null;
  return (
    <Rows>
      <Row icon={Siren} tone="danger" {...copy.vitals.check.dangerSigns} onPress={() => router.push('/danger-signs')} />
    </Rows>
  );
}
