export const notifications = {
  title: 'Notifications',
  channel: 'Reminders and alerts',
  buttons: { taken: 'Taken', snooze: 'Snooze' },
  coverEnds: {
    title: 'Open Halewise to keep your reminders',
    body: 'Some reminders stop here until you open the app. Check what is due.',
  },
  on: { title: 'Notifications are on', detail: 'Sounds and banners are in the phone’s settings' },
  off: {
    title: 'Notifications are off',
    message: 'Halewise cannot remind or alert you until you allow them.',
    allow: 'Allow notifications',
  },
  failed: {
    title: 'Some reminders are not set',
    message: 'This phone did not accept them. Try again, or restart the phone.',
  },
  exactAlarms: {
    title: 'Reminders can be late',
    message: 'Android may hold them back unless you allow Halewise to set exact alarms.',
    allow: 'Allow exact alarms',
    setting: 'Exact alarms',
    settingDetail: 'Keep “Alarms and reminders” on, or reminders can be late',
  },
  newTimeZone: {
    title: 'Your time zone has changed',
    message: 'Halewise must restart to show local times and move your reminders. All that you have saved is kept.',
    yes: 'Restart now',
    no: 'Later',
    isHarmless: true,
  },
  lockScreen: {
    title: 'Lock screen',
    hide: 'Hide health details',
    detail: 'No medicine names and no word of pregnancy',
    example: 'An example',
    open: { title: 'Metformin is running low', body: 'About 7 days left. Ask for a refill.' },
    discreet: { title: 'A reminder from Halewise', body: 'Open the app to see it.' },
  },
  madeHere: 'Reminders are made on this phone, so they arrive without a connection.',
};
