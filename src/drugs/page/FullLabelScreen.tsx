import type { FullLabel } from '@halewise/core/drugs/drug';
import { useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useFullLabelQuery } from '@/src/api/drugs';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { Rows } from '@/src/ui/Card';
import { Icon } from '@/src/ui/Icon';
import { Page } from '@/src/ui/page/Page';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { LabelLink } from './LabelLink';
import { Paragraphs } from './Paragraphs';

const words = copy.drugs.fullLabel;

function FoldedSection({ title, text }: FullLabel['sections'][number]): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} className="active:opacity-60">
        <Row title={title} trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} color="caption" size={18} />} />
      </Pressable>
      {isOpen && (
        <View className="gap-3 pb-4">
          <Paragraphs text={text} selectable />
        </View>
      )}
    </>
  );
}

function describeLabel({ productName, effectiveDate }: FullLabel): string {
  return joinDetails(productName, effectiveDate && words.dated(formatDate(effectiveDate)));
}

export function FullLabelScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFullLabelQuery(id);
  return (
    <Page overline={words.detail} title={words.title} subtitle={query.data && describeLabel(query.data)}>
      <QueryView query={query}>
        {({ sections, setId }) => (
          <>
            <Rows>
              {sections.map((section, place) => (
                <FoldedSection key={place} {...section} />
              ))}
            </Rows>
            <LabelLink setId={setId} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
