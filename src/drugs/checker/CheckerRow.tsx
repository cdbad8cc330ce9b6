import { router } from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Row } from '@/src/ui/Row';

export function CheckerRow(): ReactNode {
  const { open, openDetail } = copy.drugs.checker;
  return (
    <Row icon={Blend} tone="violet" title={open} detail={openDetail} onPress={() => router.push('/interactions')} />
  );
}
