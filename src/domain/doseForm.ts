import * as v from 'valibot';

import { MAX_DOSE_NOTE_LENGTH } from '../constants/limits';
import { t } from '../i18n';
import type { DoseInput } from '../types/dose';
import type { TimeZone, WallTime, ZonedTime } from '../types/time';
import { isSameWallTime, isTooFarInFuture, resolveWallTime, toWallTime } from './time';
import { createTextSchema, parseForm, type FormResult } from './validation';

/** Keeps `givenAt`'s instant and offset if `wallTime` is unchanged, whatever `timeZone` is now. */
export function applyWallTime(
  givenAt: ZonedTime,
  wallTime: WallTime,
  timeZone: TimeZone,
): ZonedTime {
  const isUnchanged = isSameWallTime(toWallTime(givenAt), wallTime);
  return isUnchanged ? givenAt : resolveWallTime(wallTime, timeZone);
}

export function parseDoseForm(
  values: DoseInput,
  nowMs: number,
): FormResult<DoseInput, keyof DoseInput> {
  const schema = v.object({
    givenAt: v.custom<ZonedTime>(
      () => !isTooFarInFuture(values.givenAt.epochMs, nowMs),
      t('common.validation.future'),
    ),
    note: createTextSchema(t('doses.form.note'), MAX_DOSE_NOTE_LENGTH),
  });
  return parseForm(schema, values);
}
