import { backup } from './backup';
import { calendar } from './calendar';
import { checklist } from './checklist';
import { common } from './common';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { insights } from './insights';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { photos } from './photos';
import { prescriptions } from './prescriptions';
import { quickLog } from './quickLog';
import { record } from './record';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { report } from './report';
import { reportDocument } from './reportDocument';
import { settings } from './settings';
import { therapy } from './therapy';
import { weight } from './weight';
import type { en } from '../en';

export const de: typeof en = {
  backup,
  calendar,
  checklist,
  common,
  dashboard,
  documents,
  insights,
  onboarding,
  paywall,
  photos,
  prescriptions,
  quickLog,
  record,
  recovery,
  reminders,
  report,
  reportDocument,
  settings,
  therapy,
  weight,
};
