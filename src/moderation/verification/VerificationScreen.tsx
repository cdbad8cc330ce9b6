import { applicationStatus, type ApplicationStatus } from '@halewise/core/accounts/application';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { kindName, lookOf } from '@/src/accounts/application-kinds';
import { useApplicationsInfiniteQuery } from '@/src/api/applications';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatAge, joinDetails } from '@/src/i18n/format';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { Empty } from '@/src/ui/Empty';
import { optionsOf } from '@/src/ui/option';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { Row } from '@/src/ui/Row';
import { SearchBox } from '@/src/ui/SearchBox';
import { useDebounced } from '@/src/ui/use-debounced';

const words = copy.accounts.verification;
const STATUSES = optionsOf(applicationStatus.options, words.statuses);

export function VerificationScreen(): ReactNode {
  const now = useNow();
  const [status, setStatus] = useState<ApplicationStatus>('pending');
  const [search, setSearch] = useState('');
  const q = useDebounced(search);
  const query = useApplicationsInfiniteQuery({ status, q });

  return (
    <QueryListPage
      overline={copy.moderation.overline}
      title={words.title}
      query={query}
      renderItem={({ id, kind, name, at }) => (
        <Row
          {...lookOf(kind)}
          title={name}
          detail={joinDetails(kindName(kind), formatAge(at, now))}
          onPress={() => router.push(`/moderator/verification/${id}`)}
        />
      )}
      empty={<Empty icon={ShieldCheck} {...(status === 'pending' && !q ? words.nobodyWaiting : words.noMatch)} />}
    >
      <SearchBox label={words.search} value={search} onChange={setSearch} />
      <ChipStrip>
        <ChoiceChips options={STATUSES} value={status} onChange={setStatus} />
      </ChipStrip>
    </QueryListPage>
  );
}
