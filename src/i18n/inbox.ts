export const inbox = {
  title: 'Inbox',
  withUnread: (unread: number): string => `Inbox, ${unread} new`,
  new: 'New',
  kinds: {
    record_published: (title: string): string => `Record: ${title}`,
    record_withdrawn: (title: string): string => `Withdrawn: ${title}`,
    appointment_confirmed: (doctor: string): string => `Visit with ${doctor} confirmed`,
    appointment_declined: (doctor: string): string => `Visit with ${doctor} declined`,
    appointment_cancelled: (doctor: string): string => `Visit with ${doctor} cancelled`,
    appointment_lapsed: (doctor: string): string => `Your request for ${doctor} was not answered`,
  },
  empty: { title: 'Nothing new', message: 'News of your records and appointments arrives here.' },
};
