import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { useSheet } from '@/src/ui/overlay/sheets';
import { FindingCards } from './FindingCards';
import { findingId, findingsAbout, isMajor, type NamedFinding } from './named-finding';
import { SEVERITY_LOOKS } from './SeverityBadge';
import { findingHeadline } from './wording';

const words = copy.drugs.findings;

interface FindingBannersProps {
  medicineKey: string;
  /** Worst first. */
  findings: NamedFinding[];
}

function SharedBanner({ medicineKey, findings }: FindingBannersProps): ReactNode {
  const openSheet = useSheet();
  const [worst] = findings;
  if (!worst) return null;

  const headlines = findings.map((finding) => findingHeadline(finding, medicineKey)).join('\n');
  const wording =
    findings.length === 1
      ? { title: headlines, message: worst.note }
      : { title: words.lesser(findings.length), message: headlines };
  const explain = (): void => void openSheet(words.forYou, () => <FindingCards findings={findings} />);
  return (
    <Banner {...SEVERITY_LOOKS[worst.severity]} {...wording} actions={[{ label: words.whatToDo, onPress: explain }]} />
  );
}

/** What was found about one medicine. Each major finding has a banner of its own, and the rest share one. */
export function FindingBanners({ medicineKey, findings }: FindingBannersProps): ReactNode {
  const found = findingsAbout(medicineKey, findings);
  return (
    <>
      {found.filter(isMajor).map((finding) => (
        <SharedBanner key={findingId(finding)} medicineKey={medicineKey} findings={[finding]} />
      ))}
      <SharedBanner medicineKey={medicineKey} findings={found.filter((finding) => !isMajor(finding))} />
    </>
  );
}
