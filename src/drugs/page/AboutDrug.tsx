import type { DrugPage } from '@halewise/core/drugs/drug';
import { localDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { Card, Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { LabelLink } from './LabelLink';

const words = copy.drugs.page;

function originOf({ isImported, setId }: DrugPage): string {
  if (isImported) return words.origins.imported;
  return setId ? words.origins.summary : words.origins.unlabelled;
}

/** Where the page comes from, and the medicine's ingredients and names. */
export function AboutDrug({ drug }: { drug: DrugPage }): ReactNode {
  const { id, setId, correctedAt, ingredients, otherNames, brands } = drug;
  const form = joinDetails(copy.drugs.routes[drug.route], drug.isOverTheCounter && words.overTheCounter);
  const { title, detail } = copy.drugs.fullLabel;
  const openLabel = (): void => router.push({ pathname: '/drugs/[id]/label', params: { id } });
  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          {words.source}
        </Text>
        <Text>{originOf(drug)}</Text>
        {correctedAt ? <Text>{words.corrected(formatDate(localDate(new Date(correctedAt))))}</Text> : null}
        {setId ? <LabelLink setId={setId} /> : null}
      </Card>
      {drug.hasFullLabel && (
        <Rows>
          <Row icon={FileText} tone="blue" title={title} detail={detail} onPress={openLabel} />
        </Rows>
      )}
      <SectionLabel title={words.about} />
      <Rows>
        <Row title={words.ingredients} detail={ingredients.join(', ')} />
        <Row title={words.form} detail={form} />
        {otherNames.length > 0 && <Row title={words.otherNames} detail={otherNames.join(', ')} />}
        {brands.length > 0 && <Row title={words.brands} detail={brands.join(', ')} />}
      </Rows>
    </>
  );
}
