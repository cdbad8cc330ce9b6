import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { RoundButton } from './RoundButton';

/** The way to Settings from the first screen of staff, crews and moderators. */
export function SettingsButton(): ReactNode {
  return <RoundButton icon={Settings} label={copy.settings.title} onPress={() => router.push('/settings')} />;
}
