import { paragraphsOf } from '@halewise/core/drugs/paragraphs';
import { useState, type ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Text, type TextProps } from '@/src/ui/Text';
import { TextButton } from '@/src/ui/TextButton';

interface ParagraphsProps extends Pick<TextProps, 'color' | 'selectable'> {
  text: string;
  /** The rest wait behind a button. */
  shownAtFirst?: number;
}

export function Paragraphs({ text, shownAtFirst = Infinity, ...look }: ParagraphsProps): ReactNode {
  const [shown, setShown] = useState(shownAtFirst);
  const paragraphs = paragraphsOf(text);
  return (
    <>
      {paragraphs.slice(0, shown).map((paragraph, place) => (
        <Text key={place} {...look}>
          {paragraph}
        </Text>
      ))}
      {paragraphs.length > shown && <TextButton label={copy.drugs.page.readOn} onPress={() => setShown(Infinity)} />}
    </>
  );
}
