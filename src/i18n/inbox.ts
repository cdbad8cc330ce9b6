export const inbox = {
  title: 'Inbox',
  withUnread: (unread: number): string => `Inbox, ${unread} new`,
  new: 'New',
  kinds: {
    record_published: 'A record has arrived',
    record_withdrawn: 'A record was withdrawn',
    appointment_confirmed: 'Your visit is confirmed',
    appointment_declined: 'Your request was declined',
    appointment_cancelled: 'Your visit was cancelled',
    appointment_lapsed: 'Your request was not answered in time',
  },
  empty: { title: 'Nothing new', message: 'News of your records and appointments arrives here.' },
};
