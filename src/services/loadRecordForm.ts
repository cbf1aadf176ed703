import { readDraft } from '../database/drafts';
import { readDressingTypes } from '../database/dressingTypes';
import { readLatestRecord, readRecord } from '../database/records';
import { readFrequentSites } from '../database/recordSuggestions';
import type { SqlExecutor } from '../device/sqlite';
import { createEditDraft, EMPTY_DRAFT, setDraftTime } from '../domain/recordDraft';
import type { BodySite } from '../types/bodySite';
import type { DatedRecordDraft, DraftEntry, RecordDraft } from '../types/recordDraft';
import type { LocalDate } from '../types/time';
import type { AppDependencies } from './dependencies';
import { getCurrentWallTime } from './getCurrentWallTime';
import { waitForPhotoRecovery } from './recoverPendingPhotos';

interface RecordFormRequest {
  /** Null for a new record, which may start with `date` and `bodySite`. */
  recordId: number | null;
  date?: LocalDate;
  bodySite?: BodySite;
}

export interface RecordFormStart {
  /** The form before any change. */
  initialDraft: RecordDraft;
  /** An unsaved draft from an earlier visit. */
  storedEntry: DraftEntry | null;
  frequentSites: BodySite[];
}

async function readNewDraft(
  sql: SqlExecutor,
  { clock }: AppDependencies,
  { date, bodySite }: RecordFormRequest,
): Promise<RecordDraft> {
  const preselectedSites = bodySite ? [] : ((await readLatestRecord(sql))?.bodySites ?? []);
  const bodySites = bodySite ? [bodySite] : preselectedSites;
  const draft = { ...EMPTY_DRAFT, bodySites, preselectedSites };
  const now = getCurrentWallTime(clock);
  return date && date !== now.localDate
    ? setDraftTime(draft, { ...now, localDate: date }, clock)
    : draft;
}

/** Since the draft was stored, a type may have been deleted or a saved photo marked sensitive. */
async function readCurrentDraft(
  sql: SqlExecutor,
  draft: DatedRecordDraft,
  initialDraft: RecordDraft,
): Promise<DatedRecordDraft> {
  const typeIds = (await readDressingTypes(sql)).map(({ id }) => id);
  const sensitiveNames = initialDraft.photos
    .filter(({ isSensitive }) => isSensitive)
    .map(({ fileName }) => fileName);
  return {
    ...draft,
    dressingUses: draft.dressingUses.filter((use) => typeIds.includes(use.dressingTypeId)),
    photos: draft.photos.map((photo) =>
      sensitiveNames.includes(photo.fileName) ? { ...photo, isSensitive: true } : photo,
    ),
  };
}

/** Resolves to null if `request.recordId` names no record. */
export async function loadRecordForm(
  dependencies: AppDependencies,
  request: RecordFormRequest,
): Promise<RecordFormStart | null> {
  const { recordId } = request;
  await waitForPhotoRecovery();
  return dependencies.database.read(async (sql) => {
    const record = recordId === null ? null : await readRecord(sql, recordId);
    if (recordId !== null && !record) return null;
    const initialDraft = record
      ? createEditDraft(record)
      : await readNewDraft(sql, dependencies, request);

    const entry = await readDraft(sql, recordId);
    const storedEntry = entry?.draft
      ? { recordId, draft: await readCurrentDraft(sql, entry.draft, initialDraft) }
      : entry;
    return { initialDraft, storedEntry, frequentSites: await readFrequentSites(sql) };
  });
}
