import { vitalType } from '@halewise/core/vitals/measures';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { OpenAlertBanner } from '@/src/alerts/OpenAlertBanner';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Grid } from '@/src/ui/Grid';
import { Page } from '@/src/ui/page/Page';
import { VitalCard } from './VitalCard';

export function VitalsScreen(): ReactNode {
  const { sync } = useServices();
  const add = (
    <Button
      size="small"
      icon={Plus}
      label={copy.common.add}
      spokenLabel={copy.vitals.addReading}
      onPress={() => router.push('/vitals/add')}
    />
  );
  return (
    <Page isRoot title={copy.vitals.title} actions={add} onRefresh={sync.run}>
      <OpenAlertBanner />
      <SyncNotice />
      <Grid columns={2}>
        {vitalType.options.map((type) => (
          <VitalCard key={type} type={type} />
        ))}
      </Grid>
    </Page>
  );
}
