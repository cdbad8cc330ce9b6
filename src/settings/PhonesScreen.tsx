import type { SignedInPhone } from '@halewise/core/privacy/signed-in-phone';
import { localDate } from '@halewise/core/time/calendar';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { usePhonesQuery, useSignOutPhoneMutation } from '@/src/api/phones';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatAge, formatDate } from '@/src/i18n/format';
import { Hint } from '@/src/ui/Hint';
import { useToast } from '@/src/ui/overlay/toast';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { Text } from '@/src/ui/Text';
import { TextButton } from '@/src/ui/TextButton';
import { useAction } from '@/src/ui/use-action';
import { SettingRow } from './SettingRow';
import { useSignOut } from './use-sign-out';

const words = copy.settings.phones;

function PhoneRow({ phone }: { phone: SignedInPhone }): ReactNode {
  const now = useNow();
  const confirm = useConfirm();
  const toast = useToast();
  const [signOutPhone] = useSignOutPhoneMutation();
  const name = phone.phoneName || words.unnamed;

  const signOutHere = useSignOut();
  const signOutThere = useAction(async () => {
    if (!(await confirm(words.question(name)))) return;
    await signOutPhone(phone.id).unwrap();
    toast(words.signedOut(name));
  });
  const signOut = phone.isCurrent ? signOutHere : signOutThere;

  return (
    <SettingRow
      icon={Smartphone}
      title={name}
      detail={words.since(formatDate(localDate(new Date(phone.createdAt)), 'medium'))}
      control={
        <TextButton
          color="danger"
          label={copy.settings.signOut}
          spokenLabel={words.signOutOf(name)}
          onPress={signOut.run}
        />
      }
    >
      {!phone.isCurrent && <Text variant="caption">{words.lastUsed(formatAge(phone.lastUsedAt, now))}</Text>}
    </SettingRow>
  );
}

export function PhonesScreen(): ReactNode {
  return (
    <QueryListPage
      overline={copy.settings.title}
      title={words.title}
      query={usePhonesQuery()}
      sectionOf={({ isCurrent }) => (isCurrent ? copy.settings.thisPhone : words.others)}
      renderItem={(phone) => <PhoneRow phone={phone} />}
      below={<Hint>{words.hint}</Hint>}
    />
  );
}
