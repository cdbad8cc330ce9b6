import { z } from 'zod';
import { email, id, instant } from '../contracts/fields';

export const INVITATION_DAYS = 14;

export const invitationInput = z.object({ email });
export type InvitationInput = z.infer<typeof invitationInput>;

export const team = z.object({
  members: z.array(z.object({ id, name: z.string().nullable(), email: z.string() })),
  invitations: z.array(z.object({ id, email: z.string(), expiresAt: instant })),
});
export type Team = z.infer<typeof team>;

export const receivedInvitations = z.object({ items: z.array(z.object({ id, facilityName: z.string() })) });
export type ReceivedInvitations = z.infer<typeof receivedInvitations>;
export type ReceivedInvitation = ReceivedInvitations['items'][number];
