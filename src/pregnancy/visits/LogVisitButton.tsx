import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';

export function LogVisitButton(): ReactNode {
  return <Button icon={Plus} label={copy.pregnancy.visits.form.add} onPress={() => router.push('/pregnancy/visit')} />;
}
