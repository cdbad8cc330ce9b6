import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import type { Option } from '@/src/ui/option';
import { useChoose } from '@/src/ui/overlay/use-choose';
import { RoundButton } from '@/src/ui/RoundButton';

/** Each choice's value is the address that it opens. */
export function HubMenu({ choices }: { choices: Option<string>[] }): ReactNode {
  const choose = useChoose();

  async function open(): Promise<void> {
    const path = await choose(copy.pregnancy.title, choices);
    if (path) router.push(path);
  }

  return <RoundButton icon={Ellipsis} label={copy.common.more} onPress={open} />;
}
