import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { ToastHost } from '@/src/ui/overlay/toast';
import { Page } from '@/src/ui/page/Page';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { crashed, tryAgain } = copy.common;
  return (
    <ToastHost>
      <Page
        isRoot
        title={crashed.title}
        subtitle={crashed.message}
        footer={<PhoneEmergencyButton variant="secondary" />}
      >
        <Button label={tryAgain} onPress={retry} />
      </Page>
    </ToastHost>
  );
}
