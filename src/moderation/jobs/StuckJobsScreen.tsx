import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useStuckJobsInfiniteQuery } from '@/src/api/stuck-jobs';
import { copy } from '@/src/i18n/copy';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { StuckJobCard } from './StuckJobCard';

const words = copy.crew.stuck;

export function StuckJobsScreen(): ReactNode {
  const jobs = useStuckJobsInfiniteQuery();
  return (
    <QueryListPage
      overline={copy.moderation.overline}
      title={words.title}
      subtitle={words.subtitle}
      query={jobs}
      look="cards"
      empty={<Empty icon={CircleCheck} {...words.empty} />}
      renderItem={(job) => <StuckJobCard job={job} />}
    />
  );
}
