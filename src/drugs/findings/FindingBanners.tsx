import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { useSheet } from '@/src/ui/overlay/sheets';
import { FindingCards } from './FindingCards';
import { findingsAbout, isMajor, type NamedFinding } from './named-finding';
import { SEVERITY_LOOKS } from './SeverityBadge';
import { asLines, findingHeadline } from './wording';

const words = copy.drugs.findings;

interface FindingBannersProps {
  medicineKey: string;
  /** Worst first. */
  findings: NamedFinding[];
}

/** A combination can have several findings under one headline, one for each ingredient. */
function headlinesOf({ medicineKey, findings }: FindingBannersProps): string[] {
  return [...new Set(findings.map((finding) => findingHeadline(finding, medicineKey)))];
}

function SharedBanner({ medicineKey, findings }: FindingBannersProps): ReactNode {
  const openSheet = useSheet();
  const [worst] = findings;
  if (!worst) return null;

  const headlines = headlinesOf({ medicineKey, findings });
  const wording =
    headlines.length === 1
      ? { title: findingHeadline(worst, medicineKey), message: asLines(findings.map(({ note }) => note)) }
      : { title: words.lesser(headlines.length), message: asLines(headlines) };
  const explain = (): void => void openSheet(words.forYou, () => <FindingCards findings={findings} />);
  return (
    <Banner {...SEVERITY_LOOKS[worst.severity]} {...wording} actions={[{ label: words.whatToDo, onPress: explain }]} />
  );
}

/** What was found about one medicine. Each major headline has a banner of its own, and the rest share one. */
export function FindingBanners({ medicineKey, findings }: FindingBannersProps): ReactNode {
  const found = findingsAbout(medicineKey, findings);
  const major = found.filter(isMajor);
  return (
    <>
      {headlinesOf({ medicineKey, findings: major }).map((headline) => (
        <SharedBanner
          key={headline}
          medicineKey={medicineKey}
          findings={major.filter((finding) => findingHeadline(finding, medicineKey) === headline)}
        />
      ))}
      <SharedBanner medicineKey={medicineKey} findings={found.filter((finding) => !isMajor(finding))} />
    </>
  );
}
