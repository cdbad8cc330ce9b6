import { count } from './plural';
import { plainWords } from './privacy-plain-words';

const SIGNED_OUT = 'You are signed out everywhere, and your data is removed from your phones.';

export const privacy = {
  title: 'Privacy',
  plainWords,
  lock: {
    title: 'App lock',
    on: 'On',
    off: 'Off',
    toggle: { title: 'Lock Halewise', detail: 'With your face, fingerprint or passcode' },
    promptOn: 'Turn the app lock on',
    promptOff: 'Turn the app lock off',
    noPasscode: {
      title: 'This phone has no screen lock',
      message: 'Set a passcode in the phone’s own settings, then turn this on.',
    },
    whenILeave: 'Lock when I leave the app',
    grace: (minutes: number): string => (minutes === 0 ? 'At once' : `After ${count(minutes, 'minute')}`),
    whileOn: 'While it is on',
    emergency: { title: 'Help stays one tap away', detail: 'The emergency call needs no unlocking' },
    switcher: { title: 'Hidden in the app switcher', detail: 'On Android this also stops screenshots' },
    notices: { title: 'Notifications still arrive', detail: 'The app lock does not hide them' },
    couldNotHide: 'Halewise could not hide itself in the app switcher. Close it and open it again.',
    locked: {
      title: 'Halewise is locked',
      message: 'Use your face, fingerprint or passcode. In an emergency you can phone without unlocking.',
      unlock: 'Unlock',
      prompt: 'Unlock Halewise',
    },
  },
  export: {
    title: 'Export my data',
    lead: 'One zip file with everything that Halewise holds about you.',
    parts: {
      tables: { title: 'Readings and doses', detail: 'As tables for any spreadsheet' },
      files: { title: 'Documents and records', detail: 'Every photo and PDF, by date and title' },
      fhir: { title: 'A record for your next doctor', detail: 'In FHIR, which hospital systems read' },
      everything: { title: 'Everything else', detail: 'Pregnancy, babies, visits, checks and reviews, as JSON' },
      work: { title: 'Your account and your work', detail: 'What you did and when, as JSON. It names no patient.' },
    },
    hint: 'The file can be large, so Wi-Fi is best.',
    unsent: 'An export holds only what has reached the server.',
    unsentQuestion: (unsent: number) => ({
      title: `Export without ${count(unsent, 'unsent entry', 'unsent entries')}?`,
      message: 'What is only on this phone will be missing from the file. It stays here until it can be sent.',
      yes: 'Export anyway',
      isHarmless: true,
    }),
    prepare: 'Prepare my export',
    downloading: { title: 'Gathering your data', message: 'Keep Halewise open. Many files can take a few minutes.' },
    fileName: (date: string): string => `Halewise ${date}.zip`,
    ready: 'Your export is ready',
    noPassword: {
      title: 'It has no password',
      message: 'Anyone who gets the file can read it, so keep it somewhere private.',
    },
    keptUntil: 'Save or share it before you leave this screen.',
    save: 'Save a copy',
  },
  deletion: {
    title: 'Delete account',
    lead: 'This cannot be undone. If you sign up again, you start empty.',
    atOnce: 'At once',
    erased: 'Erased for good',
    kept: 'What stays',
    effects: {
      patient: {
        atOnce: `${SIGNED_OUT} Reminders stop. Your bookings and any ambulance request are cancelled.`,
        erased:
          'Your profile, readings, medicines, pregnancy and baby logs, documents, symptom checks, reviews and ratings.',
        kept: 'Facilities keep the reports and invoices that they issued. Toilets that you added stay, with no author.',
      },
      staff: {
        atOnce: `${SIGNED_OUT} If you are the last on your team, the facility is unlisted and its bookings are cancelled, so invite a colleague first.`,
        erased: 'Your profile, your invitations, and any application that was not approved.',
        kept: 'Patients keep the records that you published, and the list of look-ups. Neither is linked to you.',
      },
      crew: {
        atOnce: `${SIGNED_OUT} You go off duty. A job goes back to the other crews, or is closed if you are on scene.`,
        erased: 'Your profile, your unit and its application, your position and your past jobs.',
        kept: 'Patients keep their own requests. The moderators’ log keeps its decisions about your unit.',
      },
      moderator: {
        atOnce: `${SIGNED_OUT} Only the people who run the server can appoint another moderator.`,
        erased: 'Your name and e-mail address.',
        kept: 'Your decisions and your edits to medicines stay in force, without your name.',
      },
    },
    exportFirst: { title: 'Take a copy first', detail: 'Export your data while you can' },
    sendCode: 'Send a code to confirm',
    confirmTitle: 'Delete your account?',
    codeSentTo: (email: string): string => `Enter the six digits that we sent to\n${email}`,
    confirm: 'Delete my account for good',
    done: 'Your account has been deleted',
  },
};
