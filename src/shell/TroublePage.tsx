import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { Empty } from '@/src/ui/Empty';
import { PageFrame } from '@/src/ui/page/PageFrame';

interface TroublePageProps extends ComponentProps<typeof Empty> {
  children?: ReactNode;
}

/** Stands in for the whole app when that cannot be shown, and keeps the emergency number within reach. */
export function TroublePage({ children, ...trouble }: TroublePageProps): ReactNode {
  return (
    <PageFrame footer={<PhoneEmergencyButton variant="secondary" />}>
      <ScrollView contentContainerClassName="grow justify-center gap-3 p-5">
        <Empty tone="caution" {...trouble} />
        {children}
      </ScrollView>
    </PageFrame>
  );
}
