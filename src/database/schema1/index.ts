import { DOSE_TABLES } from './doses';
import { DRAFT_TABLES } from './drafts';
import { DRESSING_TABLES } from './dressings';
import { RECORD_TABLES } from './records';
import { REMINDER_TABLES } from './reminders';
import { SETTINGS_TABLES } from './settings';

export const SCHEMA_1 = [
  SETTINGS_TABLES,
  RECORD_TABLES,
  DRESSING_TABLES,
  DOSE_TABLES,
  REMINDER_TABLES,
  DRAFT_TABLES,
].join('\n');
