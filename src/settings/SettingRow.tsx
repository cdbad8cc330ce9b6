import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from '@/src/ui/Icon';
import { Row, type RowProps } from '@/src/ui/Row';
import { useIsLargeText } from '@/src/ui/use-is-large-text';

type SettingRowProps = RowProps & { icon: Glyph };

export function SettingRow({ icon, ...row }: SettingRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return <Row {...row} leading={!isLargeText && <Icon icon={icon} color={row.titleColor ?? 'accent'} />} />;
}

export function SettingLink({ to, ...row }: SettingRowProps & { to: string }): ReactNode {
  return <SettingRow {...row} onPress={() => router.push(to)} />;
}
