import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { PairForm } from './PairForm';

export function NewPairScreen(): ReactNode {
  return <PairForm title={copy.drugs.editor.pairs.add} />;
}
