import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from '@/src/ui/Icon';
import { Row, type RowProps } from '@/src/ui/Row';

type SettingRowProps = RowProps & { icon: Glyph };

export function SettingRow({ icon, ...row }: SettingRowProps): ReactNode {
  return <Row {...row} leading={<Icon icon={icon} color={row.titleColor ?? 'accent'} />} />;
}

export function SettingLink({ to, ...row }: SettingRowProps & { to: string }): ReactNode {
  return <SettingRow {...row} onPress={() => router.push(to)} />;
}
