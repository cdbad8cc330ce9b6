const PARAGRAPH_LENGTH = 500;
// A label's sentence often ends on a reference, such as "[see Warnings] ." or "( 2.1 )".
const SENTENCE_END = /(?<=[a-z)\]] ?\.|\d \)) +(?=[A-Z•]|\d+\.\d)/;

/** openFDA gives a section of up to 50,000 characters as one line. This breaks it between sentences. */
export function paragraphsOf(text: string): string[] {
  return text.split(/\n+/).flatMap((line) => {
    const paragraphs: string[] = [];
    for (const sentence of line.split(SENTENCE_END)) {
      const hasRoom = (paragraphs.at(-1)?.length ?? Infinity) < PARAGRAPH_LENGTH;
      paragraphs.push(hasRoom ? `${paragraphs.pop()} ${sentence}` : sentence);
    }
    return paragraphs;
  });
}
