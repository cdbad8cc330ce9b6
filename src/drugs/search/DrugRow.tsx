import type { DrugMatch } from '@halewise/core/drugs/drug';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { Row } from '@/src/ui/Row';
import { ROUTE_ICONS } from './icons';

export function DrugRow({ match, onPick }: { match: DrugMatch; onPick(match: DrugMatch): void }): ReactNode {
  const { name, matchedName, route } = match;
  const detail = joinDetails(copy.drugs.routes[route], matchedName === name ? match.class : name);
  return (
    <Row icon={ROUTE_ICONS[route]} tone="violet" title={matchedName} detail={detail} onPress={() => onPick(match)} />
  );
}
