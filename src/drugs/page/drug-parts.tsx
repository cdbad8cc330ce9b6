import type { DrugPage, DrugSection } from '@halewise/core/drugs/drug';
import type { MaternalRisk } from '@halewise/core/drugs/medicine';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Badge, type BadgeTone } from '@/src/ui/Badge';
import { Card, Rows } from '@/src/ui/Card';
import { Stats } from '@/src/ui/Figure';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { AboutDrug } from './AboutDrug';
import type { PagePart } from './JumpPage';
import { Paragraphs } from './Paragraphs';

const words = copy.drugs.page;
const LABEL_PARAGRAPHS_AT_FIRST = 2;

const RISK_TONES: Record<MaternalRisk, BadgeTone> = {
  avoid: 'danger',
  caution: 'caution',
  low: 'accent',
  unknown: 'neutral',
};

interface PartProps {
  drug: DrugPage;
}

interface SectionCardProps extends PartProps {
  section: DrugSection;
  risk?: MaternalRisk | null;
  figures?: ReactNode;
  hint?: string;
}

function SectionCard({ drug, section, risk, figures, hint }: SectionCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          {words.sections[section]}
        </Text>
        {risk && <Badge tone={RISK_TONES[risk]} label={words.risks[risk]} />}
      </View>
      {figures}
      <Paragraphs
        text={drug.sections[section] ?? words.notOnLabel}
        shownAtFirst={drug.isImported ? LABEL_PARAGRAPHS_AT_FIRST : undefined}
      />
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </Card>
  );
}

function Dosage({ drug }: PartProps): ReactNode {
  const figures = drug.doseFacts.length > 0 && <Stats stats={drug.doseFacts} />;
  return <SectionCard drug={drug} section="dosage" figures={figures} hint={words.dosageHint} />;
}

function Interactions({ drug }: PartProps): ReactNode {
  const { food, alcohol } = drug.sections;
  return (
    <>
      <SectionCard drug={drug} section="interactions" />
      {food || alcohol ? (
        <Rows>
          {food ? <Row icon={Utensils} tone="caution" title={words.sections.food} detail={food} /> : null}
          {alcohol ? <Row icon={Wine} tone="rose" title={words.sections.alcohol} detail={alcohol} /> : null}
        </Rows>
      ) : null}
    </>
  );
}

function Maternity({ drug }: PartProps): ReactNode {
  return (
    <>
      <SectionCard drug={drug} section="pregnancy" risk={drug.pregnancyRisk} />
      <SectionCard drug={drug} section="breastfeeding" risk={drug.breastfeedingRisk} />
    </>
  );
}

export function drugParts(drug: DrugPage): PagePart[] {
  return [
    { label: words.sections.uses, content: <SectionCard drug={drug} section="uses" /> },
    { label: words.sections.dosage, content: <Dosage drug={drug} /> },
    { label: words.sections.interactions, content: <Interactions drug={drug} /> },
    { label: words.sections.warnings, content: <SectionCard drug={drug} section="warnings" /> },
    { label: words.sections.pregnancy, content: <Maternity drug={drug} /> },
    { label: words.source, content: <AboutDrug drug={drug} /> },
  ];
}
