export const plainWords = {
  title: 'Privacy in plain words',
  promise: {
    title: 'Your data is yours',
    message:
      'Halewise shows no adverts and does not track you. You can take a copy of your data, or delete it, whenever you like.',
  },
  whoSees: 'Who sees what',
  you: {
    title: 'You',
    text: 'No doctor, facility or moderator can open your readings, medicines, pregnancy, documents or symptom checks.',
  },
  facilities: {
    title: 'Hospitals and labs',
    text: 'They see your name, what you book with them and the records that they sent you. To look you up they need your ID code and birth date, and you see each time they do.',
  },
  crews: {
    title: 'Ambulance crews',
    text: 'When you call, nearby crews see where you are and your note. The crew that accepts also sees your name, and your number and emergency card if you share them, until the job ends.',
  },
  others: {
    title: 'Everyone else',
    text: 'Your reviews and toilet comments show your first name. Moderators see a reported one without it.',
  },
  atWork: 'At work',
  work: {
    staff:
      'Your team sees your name and e-mail address, and so do moderators if you applied for the facility. Each look-up and download is logged. Patients see the facility’s name, not yours.',
    crew: 'Your position is sent only while you are on duty or on a job, and only the latest is kept. Your patient sees it, with your unit’s name and number. Moderators see your application.',
    moderator:
      'Each decision and edit is logged with your name, for other moderators to see. You cannot open anyone’s health data.',
  },
  whereKept: 'How it is kept',
  phone: {
    title: 'On this phone',
    text: 'Entries are encrypted, and files stay in the app’s private storage. Neither goes into the phone’s backups, and signing out removes both.',
  },
  server: {
    title: 'On the server',
    text: 'Your data travels encrypted to the Halewise server. The people who run that server can reach what is stored on it. Our e-mails and its logs hold no health details.',
  },
  location: {
    title: 'Your location',
    text: 'It is used to search near you. It is stored only with an ambulance request, or as the pin of a toilet that you add. Our maps are shown in a viewer made by Apple or Google.',
  },
  howLong: {
    title: 'For how long',
    text: 'Until you delete it. A deleted account is erased from the server within minutes as a rule, and always within 30 days.',
  },
};
