import * as v from 'valibot';

import { MAX_DRESSING_USE_COUNT, MAX_RECORD_NOTE_LENGTH } from '../constants/limits';
import { SYMPTOM_LEVELS } from '../constants/symptoms';
import { t } from '../i18n';
import type { RecordInput } from '../types/record';
import type { RecordDraft } from '../types/recordDraft';
import type { ZonedTime } from '../types/time';
import { BodySiteSchema } from './routeParameters';
import { isTooFarInFuture } from './time';
import { createIntegerSchema, createTextSchema, parseForm, type FormResult } from './validation';

export const RECORD_FIELDS = [
  'bodySites',
  'painLevel',
  'pendingPhotos',
  'dressingUses',
  'note',
  'recordedAt',
] as const;

export type RecordField = (typeof RECORD_FIELDS)[number];

const CountSchema = createIntegerSchema(t('recordForm.dressings.used'), 0, MAX_DRESSING_USE_COUNT);

const DressingUsesSchema = v.pipe(
  v.array(v.object({ dressingTypeId: v.number(), countText: CountSchema })),
  v.mapItems(({ dressingTypeId, countText }) => ({ dressingTypeId, count: countText })),
  v.filterItems(({ count }) => count > 0),
);

/** Returns null if `countText` is not a valid count. */
export function parseDressingCount(countText: string): number | null {
  const result = v.safeParse(CountSchema, countText);
  return result.success ? result.output : null;
}

/** Validates `draft` for saving at `now`, which is also the time of a draft that has none. */
export function parseRecordDraft(
  draft: RecordDraft,
  now: ZonedTime,
): FormResult<RecordInput, RecordField> {
  const recordedAt = draft.recordedAt ?? now;
  const schema: v.GenericSchema<
    Record<RecordField, unknown>,
    Pick<RecordInput, 'bodySites' | 'painLevel' | 'dressingUses' | 'note'>
  > = v.object({
    bodySites: v.pipe(v.array(BodySiteSchema), v.nonEmpty(t('recordForm.sites.required'))),
    painLevel: v.picklist(SYMPTOM_LEVELS, t('recordForm.pain.required')),
    pendingPhotos: v.pipe(v.array(v.unknown()), v.empty(t('recordForm.photos.pendingError'))),
    dressingUses: DressingUsesSchema,
    note: createTextSchema(t('recordForm.note.label'), MAX_RECORD_NOTE_LENGTH),
    recordedAt: v.custom(
      () => !isTooFarInFuture(recordedAt.epochMs, now.epochMs),
      t('common.validation.future'),
    ),
  });

  const result = parseForm(schema, draft);
  if (!result.isValid) return result;
  const { bodySites, painLevel, dressingUses, note } = result.output;
  const { itchLevel, skinConditions, photos } = draft;
  return {
    isValid: true,
    output: {
      recordedAt,
      bodySites,
      painLevel,
      itchLevel,
      skinConditions,
      note,
      photos,
      dressingUses,
    },
  };
}
