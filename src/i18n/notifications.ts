export const notifications = {
  channel: 'Reminders and alerts',
  coverEnds: {
    title: 'Open Halewise to keep your reminders',
    body: 'Some reminders stop here until you open the app. Check what is due now.',
  },
};
