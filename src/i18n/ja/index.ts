import { about } from './about';
import { backup } from './backup';
import { body } from './body';
import { calendar } from './calendar';
import { common } from './common';
import { doses } from './doses';
import { dressings } from './dressings';
import { home } from './home';
import { onboarding } from './onboarding';
import { recordForm } from './recordForm';
import { records } from './records';
import { reminders } from './reminders';
import { report } from './report';
import { settings } from './settings';
import { share } from './share';
import { siteHistory } from './siteHistory';
import { symptoms } from './symptoms';

export const ja = {
  about,
  backup,
  body,
  calendar,
  common,
  doses,
  dressings,
  home,
  onboarding,
  recordForm,
  records,
  reminders,
  report,
  settings,
  share,
  siteHistory,
  symptoms,
} as const;
