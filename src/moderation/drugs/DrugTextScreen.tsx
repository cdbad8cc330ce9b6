import { drugSection, type DrugPage, type DrugSection } from '@halewise/core/drugs/drug';
import type { Correction } from '@halewise/core/drugs/editor';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCorrectionsQuery } from '@/src/api/drug-editor';
import { useDrugQuery } from '@/src/api/drugs';
import { Paragraphs } from '@/src/drugs/page/Paragraphs';
import { copy } from '@/src/i18n/copy';
import { Card } from '@/src/ui/Card';
import { Page } from '@/src/ui/page/Page';
import { PendingPage } from '@/src/ui/page/PendingPage';
import { QueryView } from '@/src/ui/QueryView';
import { Text } from '@/src/ui/Text';
import { TextButton } from '@/src/ui/TextButton';
import { signatureOf } from './wording';

const words = copy.drugs.editor.text;

interface SectionTextProps {
  drug: DrugPage;
  section: DrugSection;
  corrections: Correction[];
}

function SectionText({ drug: { id, sections }, section, corrections }: SectionTextProps): ReactNode {
  const title = copy.drugs.page.sections[section];
  const text = sections[section];
  const correction = corrections.find((one) => one.section === section);
  const correct = (): void => router.push({ pathname: '/moderator/drugs/[id]/[section]', params: { id, section } });
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="strong" className="flex-1">
          {title}
        </Text>
        <TextButton label={copy.common.edit} spokenLabel={words.edit(title)} onPress={correct} />
      </View>
      {text ? <Paragraphs text={text} shownAtFirst={2} /> : <Text variant="caption">{words.blank}</Text>}
      {correction && (
        <Text variant="label" color="violet">
          {words.corrected(signatureOf(correction.edit))}
        </Text>
      )}
    </Card>
  );
}

export function DrugTextScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const page = useDrugQuery({ id });
  const corrections = useCorrectionsQuery(id);
  const drug = page.currentData;
  if (!drug) return <PendingPage title={words.title} query={page} />;

  return (
    <Page overline={words.title} title={drug.name}>
      <QueryView query={corrections}>
        {({ items }) =>
          drugSection.options.map((section) => (
            <SectionText key={section} drug={drug} section={section} corrections={items} />
          ))
        }
      </QueryView>
    </Page>
  );
}
