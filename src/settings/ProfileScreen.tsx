import type { ReactNode } from 'react';
import { ProfileForm } from '@/src/auth/ProfileForm';
import { copy } from '@/src/i18n/copy';
import { formatEmail } from '@/src/i18n/format';
import { useUser } from '@/src/store/hooks';
import { goBack } from '@/src/ui/go-back';

export function ProfileScreen(): ReactNode {
  const { email } = useUser();
  return (
    <ProfileForm
      overline={copy.settings.title}
      title={copy.auth.profile.editTitle}
      subtitle={formatEmail(email)}
      submitLabel={copy.common.save}
      onSaved={goBack}
    />
  );
}
