import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Page, type PageProps } from '@/src/ui/page/Page';
import { Steps } from '@/src/ui/Steps';

export const STEPS = ['who', 'symptoms', 'questions'] as const;
export type Step = (typeof STEPS)[number];

export function StepPage({ step, children, ...page }: PageProps & { step: Step }): ReactNode {
  return (
    <Page overline={copy.symptoms.title} {...page}>
      <Steps labels={copy.symptoms.steps} current={STEPS.indexOf(step)} />
      {children}
    </Page>
  );
}
