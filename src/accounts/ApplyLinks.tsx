import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { lookOf } from './application-kinds';
import { Invitations } from './Invitations';

const words = copy.accounts;

export function ApplyLinks(): ReactNode {
  return (
    <>
      <SectionLabel title={words.forWork} />
      <Invitations />
      <Rows>
        <Row {...lookOf('hospital')} {...words.applyAs.staff} onPress={() => router.push('/apply/facility')} />
        <Row {...lookOf('crew')} {...words.applyAs.crew} onPress={() => router.push('/apply/crew')} />
      </Rows>
    </>
  );
}
