import type { ReactNode } from 'react';
import { useOwnApplicationQuery } from '@/src/api/applications';
import { copy } from '@/src/i18n/copy';
import { useUser } from '@/src/store/hooks';
import { goBack } from '@/src/ui/go-back';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { CrewApplicationScreen, FacilityApplicationScreen } from './ApplicationForms';

export function ApplyAgainScreen(): ReactNode {
  const query = useOwnApplicationQuery();
  const Form = useUser().role === 'crew' ? CrewApplicationScreen : FacilityApplicationScreen;
  return (
    <WhenLoaded title={copy.accounts.waiting.applyAgain} query={query}>
      {({ application }) => <Form rejected={application} onSent={goBack} />}
    </WhenLoaded>
  );
}
