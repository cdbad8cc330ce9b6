import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatEmail } from '@/src/i18n/format';
import { ConnectionNotice } from '@/src/offline/SyncNotice';
import { useAppSelector, useUser } from '@/src/store/hooks';
import { Avatar } from '@/src/ui/Avatar';
import { Rows } from '@/src/ui/Card';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { HealthSettings } from './HealthSettings';
import { PhoneSettings } from './PhoneSettings';
import { PrivacySettings } from './PrivacySettings';
import { SettingLink, SettingRow } from './SettingRow';
import { useSignOut } from './use-sign-out';

const words = copy.settings;

export function SettingsScreen(): ReactNode {
  const { name, email, role, standing } = useUser();
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const signOut = useSignOut();
  const isPatient = role === 'patient' && standing === 'active';

  return (
    <Page title={words.title}>
      {isExpired && <ConnectionNotice />}
      <Rows>
        <Row
          leading={<Avatar name={name} />}
          title={name ?? copy.auth.profile.editTitle}
          detail={formatEmail(email)}
          onPress={() => router.push('/settings/profile')}
        />
      </Rows>
      {isPatient && <HealthSettings />}
      <PhoneSettings isPatient={isPatient} />
      <PrivacySettings isPatient={isPatient} />
      <Rows>
        <SettingLink icon={Info} title={words.about.title} to="/settings/about" />
        <SettingRow icon={LogOut} title={words.signOut} onPress={signOut.run} />
        <SettingLink
          icon={Trash}
          title={copy.privacy.deletion.title}
          titleColor="danger"
          to="/settings/delete-account"
        />
      </Rows>
    </Page>
  );
}
