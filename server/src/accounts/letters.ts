import type { Application } from '@halewise/core/accounts/application';
import type { Decision } from '@halewise/core/accounts/decision';
import { INVITATION_DAYS } from '@halewise/core/accounts/team';
import type { Letter } from '../inbox/queue-mail';

const OUTCOMES: Record<Decision, string> = {
  approved: 'is verified. Open Halewise to start.',
  rejected: 'could not be verified. You can apply again in the app.',
  suspended: 'is suspended, and has no access to Halewise until a moderator restores it.',
  reinstated: 'has access to Halewise again.',
};

export function decisionLetter(decision: Decision, { name, reason }: Application): Letter {
  const outcome = `${name} ${OUTCOMES[decision]}`;
  return { subject: 'About your Halewise account', text: reason ? `${outcome}\n\nThe reason: ${reason}` : outcome };
}

export function invitationLetter(facilityName: string): Letter {
  const text = [
    `${facilityName} has invited you to join its team on Halewise.`,
    `Sign in to the app with this address within ${INVITATION_DAYS} days, and accept the invitation.`,
    'If you already use Halewise as a patient, ask them to invite another address of yours. Your own health data never moves to a work account.',
  ].join('\n\n');
  return { subject: 'Join your team on Halewise', text };
}
