import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useLocalValue } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { findingId, isMajor } from '../findings/named-finding';
import { SEVERITY_LOOKS } from '../findings/SeverityBadge';
import { asLines, findingTitle } from '../findings/wording';
import { FINDINGS_URL, readFindings, useMyReview } from './my-review';

const words = copy.drugs.myReview.alert;

/** The major findings about the person's own medicines, until they say that they have read them. */
export function MedicineWarningBanner(): ReactNode {
  const [readIds, setReadIds] = useLocalValue(readFindings);
  const major = useMyReview().findings.filter(isMajor);
  const unread = major.filter((finding) => !readIds.includes(findingId(finding)));
  if (unread.length === 0) return null;

  const titles = [...new Set(unread.map(findingTitle))];
  return (
    <Banner
      {...SEVERITY_LOOKS.major}
      title={words.title(titles.length)}
      message={`${asLines(titles)}\n${words.askFirst}`}
      actions={[
        { label: copy.drugs.findings.whatToDo, onPress: () => router.navigate(FINDINGS_URL) },
        { label: words.acknowledge, onPress: () => setReadIds(major.map(findingId)) },
      ]}
    />
  );
}
