import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';

const SIGN_IN = { label: copy.offline.expired.action, onPress: () => router.push('/sign-in') };

/** For a work account's first screen. Unlike a patient, it can do nothing once its session has ended. */
export function SignInAgainNotice(): ReactNode {
  const isExpired = useAppSelector((state) => state.session.isExpired);
  return isExpired && <Banner tone="danger" icon={KeyRound} {...copy.accounts.signedOut} actions={[SIGN_IN]} />;
}
