import { count } from './plural';

export const auth = {
  headline: 'Know early.\nAct in time.',
  promise: 'Your readings, medicines and hospital records together, with a clear word when something needs care.',
  continueWithEmail: 'Continue with e-mail',
  signIn: 'Sign in',
  emailTitle: 'Enter your e-mail.',
  emailLead: 'We will send you a code. New here? The same code makes your account.',
  email: 'E-mail address',
  sendCode: 'Send me a code',
  codeTitle: 'Check your e-mail.',
  codeSentTo: 'We sent six digits to ',
  codeLifetime: (minutes: number): string => `. They work for ${minutes} minutes.`,
  code: 'Six-digit code',
  resendIn: (time: string): string => `Send a new code in ${time}`,
  resend: 'Send a new code',
  resent: 'A new code is on its way',
  replacePerson: (name: string, unsent: number) => ({
    title: `Remove ${name}’s data from this phone?`,
    message: `${count(unsent, 'entry', 'entries')} never reached the server and will be lost. To keep them, ${name} must sign in first.`,
    yes: 'Remove and sign in',
  }),

  profile: {
    overline: 'Welcome',
    title: 'About you',
    lead: 'We use your age and sex to fit warnings and symptom checks to you.',
    editTitle: 'Profile',
    name: 'Full name',
    birthDate: 'Birth date',
    sex: 'Sex',
    sexes: { female: 'Female', male: 'Male', other: 'Other' },
    bloodGroup: 'Blood group',
    bloodGroupHint: 'Leave it out if you are not sure.',
    otherAddress: 'Use another e-mail address',
  },
};
