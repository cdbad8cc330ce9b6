import { accounts } from './accounts';
import { alerts } from './alerts';
import { ambulance } from './ambulance';
import { auth } from './auth';
import { baby } from './baby';
import { care } from './care';
import { common } from './common';
import { crew } from './crew';
import { documents } from './documents';
import { drugs } from './drugs';
import { files } from './files';
import { home } from './home';
import { inbox } from './inbox';
import { map } from './map';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { offline } from './offline';
import { pregnancy } from './pregnancy';
import { privacy } from './privacy';
import { records } from './records';
import { reminders } from './reminders';
import { settings } from './settings';
import { staff } from './staff';
import { symptoms } from './symptoms';
import { toilets } from './toilets';
import { vitals } from './vitals';

/** Every word that the app shows. */
export const copy = {
  accounts,
  alerts,
  ambulance,
  auth,
  baby,
  care,
  common,
  crew,
  documents,
  drugs,
  files,
  home,
  inbox,
  map,
  moderation,
  notifications,
  offline,
  pregnancy,
  privacy,
  records,
  reminders,
  settings,
  staff,
  symptoms,
  toilets,
  vitals,
};
