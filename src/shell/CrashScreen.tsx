import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { ToastHost } from '@/src/ui/overlay/toast';
import { TroublePage } from './TroublePage';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { crashed, tryAgain } = copy.common;
  return (
    <ToastHost>
      <TroublePage icon={TriangleAlert} {...crashed} action={{ label: tryAgain, onPress: retry }} />
    </ToastHost>
  );
}
