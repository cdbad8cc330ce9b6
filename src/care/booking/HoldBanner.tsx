import { SECOND_MS } from '@halewise/core/time/durations';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatCountdown } from '@/src/i18n/format';
import { Banner } from '@/src/ui/Banner';
import { useAnnouncement } from '@/src/ui/use-announcement';

const words = copy.care.booking;

export function HoldBanner({ endsAt, onHoldAgain }: { endsAt: number; onHoldAgain(): void }): ReactNode {
  const msLeft = endsAt - useNow(SECOND_MS).getTime();
  useAnnouncement(msLeft > 0 ? undefined : words.holdEnded.title);

  if (msLeft > 0) {
    return (
      <Banner tone="accent" icon={Clock} title={words.held(formatCountdown(msLeft))} message={words.heldMessage} />
    );
  }
  return (
    <Banner
      tone="caution"
      icon={Clock}
      {...words.holdEnded}
      actions={[{ label: words.holdAgain, onPress: onHoldAgain }]}
    />
  );
}
