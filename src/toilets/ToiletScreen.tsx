import { metresBetween } from '@halewise/core/geo/point';
import type { ToiletDetail } from '@halewise/core/toilets/toilet';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useToiletCommentsInfiniteQuery } from '@/src/api/toilets';
import { ReportableReview } from '@/src/flags/ReportableReview';
import { useReport } from '@/src/flags/use-report';
import { copy } from '@/src/i18n/copy';
import { formatNumber, joinDetails } from '@/src/i18n/format';
import { formatDistance } from '@/src/map/distance';
import { useMyPlace } from '@/src/map/use-my-place';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Hint } from '@/src/ui/Hint';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { RatingSummary } from '@/src/ui/RatingSummary';
import { RoundButton } from '@/src/ui/RoundButton';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { RoutedToilet } from './RoutedToilet';
import { ToiletFacts } from './ToiletFacts';

const words = copy.toilets;

function ToiletActions({ toilet: { id, addedBy } }: { toilet: ToiletDetail }): ReactNode {
  const report = useReport();
  return (
    <>
      {addedBy !== null && (
        <RoundButton icon={Pencil} label={words.form.correct} onPress={() => router.push(`/toilets/${id}/edit`)} />
      )}
      <RoundButton
        icon={Flag}
        label={copy.moderation.report.titles.toilet}
        onPress={() => report({ kind: 'toilet', itemId: id })}
      />
    </>
  );
}

function ToiletPage({ toilet, onRefresh }: { toilet: ToiletDetail; onRefresh(): PromiseLike<unknown> }): ReactNode {
  const { id, name, isImported, spread, ownRating, ratingAvg, ratingCount } = toilet;
  const { place } = useMyPlace();
  const comments = useToiletCommentsInfiniteQuery(id);
  const rateLabel = ownRating ? words.rating.edit : words.rating.write;

  return (
    <QueryListPage
      overline={joinDetails(words.one, place && words.away(formatDistance(metresBetween(place, toilet))))}
      title={name}
      subtitle={ratingCount > 0 ? words.rating.average(formatNumber(ratingAvg, 1), ratingCount) : undefined}
      actions={<ToiletActions toilet={toilet} />}
      query={{ ...comments, refetch: () => Promise.all([onRefresh(), comments.refetch()]) }}
      renderItem={(comment) => (
        <ReportableReview kind="toilet_comment" review={comment} isOwn={comment.id === ownRating?.id} />
      )}
      footer={
        !ownRating?.hidden && (
          <Button icon={Star} label={rateLabel} onPress={() => router.push(`/toilets/${id}/rate`)} />
        )
      }
    >
      <ToiletFacts toilet={toilet} />
      {isImported && <Hint>{words.imported}</Hint>}
      <SectionLabel title={words.rating.title} />
      <RatingSummary spread={spread} />
      {ownRating?.hidden && <Banner tone="caution" {...words.rating.hidden} />}
    </QueryListPage>
  );
}

export function ToiletScreen(): ReactNode {
  return (
    <RoutedToilet title={words.one}>
      {(toilet, refetch) => <ToiletPage toilet={toilet} onRefresh={refetch} />}
    </RoutedToilet>
  );
}
