import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ApplyLinks } from '@/src/accounts/ApplyLinks';
import { copy } from '@/src/i18n/copy';
import { useServices, useUser } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { useAction } from '@/src/ui/use-action';
import { ProfileForm } from './ProfileForm';

const words = copy.auth.profile;

export function AboutYouScreen(): ReactNode {
  const isPatient = useUser().role === 'patient';
  const signOut = useAction(useServices().session.signOut);
  return (
    <ProfileForm
      isRoot
      overline={words.overline}
      title={words.title}
      subtitle={isPatient ? words.lead : undefined}
      submitLabel={copy.common.continue}
    >
      {isPatient && <ApplyLinks />}
      <Button variant="quiet" label={words.otherAddress} onPress={signOut.run} />
      <Button
        variant="destructive"
        label={copy.privacy.deletion.title}
        onPress={() => router.push('/settings/delete-account')}
      />
    </ProfileForm>
  );
}
