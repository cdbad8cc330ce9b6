import { z } from 'zod';
import { requiredText } from '../contracts/fields';
import { moderatorAction } from '../moderation/moderator-action';
import type { ApplicationStatus } from './application';

export const decision = moderatorAction.extract(['approved', 'rejected', 'suspended', 'reinstated']);
export type Decision = z.infer<typeof decision>;

export const DECISIONS: Record<Decision, { from: ApplicationStatus; to: ApplicationStatus; needsReason: boolean }> = {
  approved: { from: 'pending', to: 'approved', needsReason: false },
  rejected: { from: 'pending', to: 'rejected', needsReason: true },
  suspended: { from: 'approved', to: 'suspended', needsReason: true },
  reinstated: { from: 'suspended', to: 'approved', needsReason: false },
};

export function decisionsOpenTo(status: ApplicationStatus): Decision[] {
  return decision.options.filter((one) => DECISIONS[one].from === status);
}

const NO_REASON = 'Give a reason.';

export const decisionReason = requiredText(500, NO_REASON);

export const decisionInput = z
  .object({ decision, reason: decisionReason.optional() })
  .refine((input) => input.reason || !DECISIONS[input.decision].needsReason, {
    path: ['reason'],
    error: NO_REASON,
  });
export type DecisionInput = z.infer<typeof decisionInput>;
