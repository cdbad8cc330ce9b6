import { AREA_AUDIENCES, suits } from '@halewise/core/symptoms/audience';
import { bodyArea } from '@halewise/core/symptoms/symptom';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Grid } from '@/src/ui/Grid';
import { Tile } from '@/src/ui/Tile';
import type { Person } from '../wording';
import { AREA_LOOKS, type Area } from './area-looks';

export function AreaTiles({ person, onChoose }: { person: Person; onChoose(area: Area): void }): ReactNode {
  const areas: Area[] = ['emergency', ...bodyArea.options.filter((area) => suits(AREA_AUDIENCES[area] ?? {}, person))];
  return (
    <Grid columns={3}>
      {areas.map((area) => (
        <Tile key={area} {...AREA_LOOKS[area]} label={copy.symptoms.areas[area]} onPress={() => onChoose(area)} />
      ))}
    </Grid>
  );
}
