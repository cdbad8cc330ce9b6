import { sharesPosition } from '@halewise/core/ambulance/dispatch';
import type { PhoneFeature } from '@/src/notifications/phone-feature';
import { announceNews } from './background/announce';
import { watchBoard } from './background/board';
import { reportPosition } from './background/report-position';

/** Only the start of tracking is left to a screen, because phones allow it only while the app is in front. */
export const crewFeature: PhoneFeature = {
  attach(services) {
    const { device, store, session } = services;
    device.tracking.onPosition((position) => reportPosition(services, position));
    session.onWipe(device.tracking.stop);
    watchBoard(store, (board, before) => {
      if (!sharesPosition(board)) void device.tracking.stop();
      void announceNews(device, board, before);
    });
  },
};
