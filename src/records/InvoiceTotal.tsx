import type { HospitalRecord } from '@halewise/core/records/record';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/src/ui/Text';
import { amountOf, PaymentBadge } from './RecordRow';

export function InvoiceTotal({ invoice }: { invoice: HospitalRecord }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {amountOf(invoice)}
      </Text>
      <PaymentBadge paid={invoice.paid} />
    </View>
  );
}
