import type { CareRecord } from '../types/record';
import type { DraftDressingUse, RecordDraft } from '../types/recordDraft';
import type { TimeZone, WallTime } from '../types/time';
import { resolveWallTime } from './time';

export const EMPTY_DRAFT: RecordDraft = {
  recordedAt: null,
  isTimeManual: false,
  bodySites: [],
  preselectedSites: [],
  painLevel: null,
  itchLevel: null,
  skinConditions: [],
  note: '',
  photos: [],
  pendingPhotos: [],
  dressingUses: [],
};

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function toDraftDressingUses(
  uses: readonly { dressingTypeId: number; count: number }[],
): DraftDressingUse[] {
  return uses.map(({ dressingTypeId, count }) => ({ dressingTypeId, countText: String(count) }));
}

export function createEditDraft(record: CareRecord): RecordDraft {
  const { recordedAt, bodySites, painLevel, itchLevel, skinConditions, note, photos } = record;
  return {
    ...EMPTY_DRAFT,
    recordedAt,
    bodySites,
    painLevel,
    itchLevel,
    skinConditions,
    note,
    photos,
    dressingUses: toDraftDressingUses(record.dressingUses),
  };
}

/** Returns the draft that follows 保存して次へ: empty, except for a manually set time. */
export function createNextDraft({ recordedAt, isTimeManual }: RecordDraft): RecordDraft {
  return isTimeManual ? { ...EMPTY_DRAFT, recordedAt, isTimeManual } : EMPTY_DRAFT;
}

/** A time recorded in another zone keeps its offset, so that a 10-minute step is 10 minutes. */
export function setDraftTime(
  draft: RecordDraft,
  wallTime: WallTime,
  deviceZone: TimeZone,
): RecordDraft {
  const { recordedAt } = draft;
  const timeZone =
    recordedAt && deviceZone.getUtcOffsetMinutes(recordedAt.epochMs) !== recordedAt.utcOffsetMinutes
      ? { getUtcOffsetMinutes: () => recordedAt.utcOffsetMinutes }
      : deviceZone;
  return { ...draft, recordedAt: resolveWallTime(wallTime, timeZone), isTimeManual: true };
}

/** A blank or zero `countText` removes the use. Otherwise the use keeps its position. */
export function setDressingCount(draft: RecordDraft, use: DraftDressingUse): RecordDraft {
  const isSameType = (other: DraftDressingUse): boolean =>
    other.dressingTypeId === use.dressingTypeId;
  const uses = draft.dressingUses.some(isSameType)
    ? draft.dressingUses.map((other) => (isSameType(other) ? use : other))
    : [...draft.dressingUses, use];
  return { ...draft, dressingUses: uses.filter(({ countText }) => !['', '0'].includes(countText)) };
}
