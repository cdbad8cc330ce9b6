import type { Cause, CheckResult } from '@halewise/core/symptoms/check';
import { capitalised } from '@halewise/core/text/capitalised';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Badge, type BadgeTone } from '@/src/ui/Badge';
import { Card, Rows } from '@/src/ui/Card';
import { useSheet } from '@/src/ui/overlay/sheets';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { inSentence } from '../wording';
import { Disclaimer } from './Disclaimer';

const words = copy.symptoms.result;
const FIT_TONES: Record<Cause['fit'], BadgeTone> = { good: 'accent', possible: 'blue', less_likely: 'neutral' };

/** The end of "Flu (influenza)". */
const CLINICAL_NAMES = / \(([^)]*)\)$/;

const everydayName = ({ name }: Cause): string => name.replace(CLINICAL_NAMES, '');

function CauseAdvice({ cause }: { cause: Cause }): ReactNode {
  const clinicalNames = CLINICAL_NAMES.exec(cause.name)?.[1];
  return (
    <>
      {clinicalNames ? <Text>{capitalised(clinicalNames)}</Text> : null}
      <Card>
        <Text variant="label" color="accent">
          {words.ifThisIsIt}
        </Text>
        <Text color="ink">{cause.advice}</Text>
      </Card>
      <Disclaimer />
    </>
  );
}

export function Causes({ result }: { result: CheckResult }): ReactNode {
  const openSheet = useSheet();
  if (result.causes.length === 0) return null;
  // Home remedies for a harmless cause must not talk anyone out of an emergency.
  const offersAdvice = result.urgency !== 'emergency';

  return (
    <>
      <SectionLabel title={words.causes} />
      <Rows>
        {result.causes.map((cause) => (
          <Row
            key={cause.name}
            title={everydayName(cause)}
            detail={cause.matches.length > 0 ? words.matches(inSentence(cause.matches)) : undefined}
            trailing={<Badge label={words.fits[cause.fit]} tone={FIT_TONES[cause.fit]} />}
            onPress={
              offersAdvice && cause.advice
                ? () => openSheet(everydayName(cause), () => <CauseAdvice cause={cause} />)
                : undefined
            }
          >
            {cause.isDangerous && (
              <Text variant="label" color="danger">
                {words.dangerous}
              </Text>
            )}
          </Row>
        ))}
      </Rows>
    </>
  );
}
