import * as v from 'valibot';

import { SKIN_CONDITIONS, SYMPTOM_LEVELS } from '../constants/symptoms';
import type { DatedRecordDraft } from '../types/recordDraft';
import { BodySiteSchema, LocalDateSchema } from './routeParameters';

const ZonedTimeSchema = v.object({
  epochMs: v.number(),
  utcOffsetMinutes: v.number(),
  localDate: LocalDateSchema,
});

const PhotoSchema = v.object({
  fileName: v.string(),
  width: v.number(),
  height: v.number(),
  bytes: v.object({ full: v.number(), standard: v.number(), strong: v.number() }),
  exifTakenAt: v.nullable(ZonedTimeSchema),
  bodySite: v.nullable(BodySiteSchema),
  isSensitive: v.boolean(),
});

const DraftContentSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    recordedAt: ZonedTimeSchema,
    isTimeManual: v.boolean(),
    bodySites: v.array(BodySiteSchema),
    preselectedSites: v.array(BodySiteSchema),
    painLevel: v.nullable(v.picklist(SYMPTOM_LEVELS)),
    itchLevel: v.nullable(v.picklist(SYMPTOM_LEVELS)),
    skinConditions: v.array(v.picklist(SKIN_CONDITIONS)),
    note: v.string(),
    photos: v.array(PhotoSchema),
    pendingPhotos: v.array(
      v.object({ fileName: v.string(), exifDateTime: v.nullable(v.string()) }),
    ),
    dressingUses: v.array(v.object({ dressingTypeId: v.number(), countText: v.string() })),
  }),
);

/** Returns null if `content` is not the JSON of a draft. */
export function parseDraftContent(content: string): DatedRecordDraft | null {
  const result = v.safeParse(DraftContentSchema, content);
  return result.success ? result.output : null;
}
