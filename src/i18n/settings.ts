import type { Role } from '@halewise/core/users/user';
import { count } from './plural';
import { about } from './settings-about';

const WORK_STAYS = 'Your work stays as it is. You can sign in again with a code by e-mail.';
const AFTER_SIGNING_OUT: Record<Role, string> = {
  patient: 'Your data is removed from this phone and its reminders stop. Your entries come back when you sign in.',
  crew: 'Requests stop reaching this phone. Unless another is signed in, any job goes back to the other crews.',
  staff: WORK_STAYS,
  moderator: WORK_STAYS,
};

export const settings = {
  title: 'Settings',
  health: 'Health',
  thisPhone: 'This phone',
  units: {
    title: 'Units',
    temp: 'Temperature',
    glucose: 'Glucose',
    weight: 'Weight',
    hint: 'Readings you have already saved stay in the unit you typed.',
  },
  appearance: 'Appearance',
  appearances: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  about,
  phones: {
    title: 'Signed-in phones',
    others: 'Other phones',
    unnamed: 'Unnamed phone',
    since: (date: string): string => `Signed in ${date}`,
    lastUsed: (age: string): string => `Last used ${age}`,
    signOutOf: (name: string): string => `Sign out ${name}`,
    question: (name: string) => ({
      title: `Sign out ${name}?`,
      message: 'It loses access now. When it next connects, your data is wiped from it, with anything it had not sent.',
      yes: 'Sign it out',
    }),
    signedOut: (name: string): string => `${name} is signed out`,
    hint: 'Sign out any phone that you have lost or do not recognise. One that goes unused for 90 days must sign in again.',
  },
  signOut: 'Sign out',
  signOutQuestion: (role: Role, unsent: number) => ({
    title: 'Sign out?',
    message:
      unsent > 0
        ? `${count(unsent, 'entry', 'entries')} on this phone never reached the server and will be lost. Reminders stop too.`
        : AFTER_SIGNING_OUT[role],
    yes: unsent > 0 ? 'Sign out and lose them' : 'Sign out of this phone',
  }),
};
