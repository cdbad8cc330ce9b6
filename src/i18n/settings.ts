import { count } from './plural';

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
  signOut: 'Sign out',
  signOutQuestion: (unsent: number) => ({
    title: 'Sign out?',
    message:
      unsent > 0
        ? `${count(unsent, 'entry', 'entries')} on this phone never reached the server and will be lost. Reminders stop too.`
        : 'Your data is removed from this phone and its reminders stop. Everything comes back when you sign in.',
    yes: unsent > 0 ? 'Sign out and lose them' : 'Sign out of this phone',
  }),
};
