import type { ReactNode } from 'react';
import { Icon, type Glyph } from '@/src/ui/Icon';
import { Row, type RowProps } from '@/src/ui/Row';

export function SettingRow({ icon, ...row }: RowProps & { icon: Glyph }): ReactNode {
  return <Row {...row} leading={<Icon icon={icon} color={row.titleColor ?? 'accent'} />} />;
}
