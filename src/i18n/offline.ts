import { count } from './plural';

const entries = (amount: number): string => count(amount, 'entry', 'entries');

export const offline = {
  offline: { title: 'You are offline', message: 'What you enter is saved here and sent when you reconnect.' },
  savedCopy: 'This is the copy saved on your phone.',
  failed: { title: 'Not up to date', message: 'Halewise cannot be reached. What you enter is safe on this phone.' },
  expired: {
    title: 'Sign in again to sync',
    message: 'Your entries and reminders keep working on this phone meanwhile.',
    action: 'Sign in',
  },
  refused: (amount: number): string => `${entries(amount)} could not be saved`,
  review: 'Review',
  seeWaiting: (amount: number): string => `See ${entries(amount)} waiting`,

  title: 'Unsent entries',
  summary: (amount: number): string =>
    amount === 0 ? 'Everything is synced' : `${entries(amount)} on this phone only`,
  allSent: 'Entries made without a connection wait here until they can be sent.',
  sendNow: 'Send now',
  sections: { refused: 'Needs your attention', waiting: 'Waiting to be sent' },
  anEntry: 'An entry',
  toDelete: 'To be deleted',
  toSave: 'Saved on this phone',
  badges: { refused: 'Refused', waiting: 'Waiting' },
  mend: 'Open and mend',
  retry: 'Try again now',
  discard: 'Discard',
  discardQuestion: {
    title: 'Discard this change?',
    message: 'It has not reached the server, so it will be lost, with anything entered under it.',
    yes: 'Discard it',
  },
};
