import type { Application } from '@halewise/core/accounts/application';
import { decisionsOpenTo } from '@halewise/core/accounts/decision';
import { useLocalSearchParams } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { kindName } from '@/src/accounts/application-kinds';
import { useApplicationQuery } from '@/src/api/applications';
import { useNow } from '@/src/device/use-now';
import { useDial } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { formatAge, formatEmail } from '@/src/i18n/format';
import { Badge } from '@/src/ui/Badge';
import { Banner } from '@/src/ui/Banner';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { DecisionButtons } from './DecisionButtons';

const words = copy.accounts.verification;
const TONES = { pending: 'caution', approved: 'accent', suspended: 'danger', rejected: 'neutral' } as const;

function Details({
  status,
  reason,
  at,
  licence,
  applicantName,
  applicantEmail,
  address,
  phone,
}: Application): ReactNode {
  const now = useNow();
  const dial = useDial();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge tone={TONES[status]} label={words.statuses[status]} />
        <Text variant="caption">{words.applied(formatAge(at, now))}</Text>
      </View>
      {reason ? <Banner tone="caution" title={words.reason} message={reason} /> : null}
      <Rows>
        <Row icon={BadgeCheck} title={licence} detail={copy.accounts.form.licence} />
        {applicantEmail && (
          <Row icon={UserRound} tone="violet" title={applicantName ?? ''} detail={formatEmail(applicantEmail)} />
        )}
        {address && <Row icon={MapPin} tone="blue" title={address} detail={words.address} />}
        <Row icon={Phone} tone="blue" title={phone} detail={words.phone} onPress={() => dial(phone)} />
      </Rows>
      {status === 'pending' && <Hint>{words.hint}</Hint>}
    </>
  );
}

export function ApplicationScreen(): ReactNode {
  const query = useApplicationQuery(useLocalSearchParams<{ id: string }>().id);
  const { data } = query;
  return (
    <Page
      overline={data && kindName(data.kind)}
      title={data?.name ?? words.title}
      footer={data && decisionsOpenTo(data.status).length > 0 && <DecisionButtons application={data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(application) => <Details {...application} />}</QueryView>
    </Page>
  );
}
