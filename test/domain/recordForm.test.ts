import { EMPTY_DRAFT, setDraftTime } from '../../src/domain/recordDraft';
import { parseRecordDraft } from '../../src/domain/recordForm';
import { MINUTE_MS, toZonedTime } from '../../src/domain/time';
import type { RecordDraft } from '../../src/types/recordDraft';

const TOKYO = { getUtcOffsetMinutes: () => 540 };
const HONOLULU = { getUtcOffsetMinutes: () => -600 };
const NOW = toZonedTime(Date.parse('2027-01-10T20:15:00+09:00'), TOKYO);

function parseChanges(changes: Partial<RecordDraft>): ReturnType<typeof parseRecordDraft> {
  return parseRecordDraft({ ...EMPTY_DRAFT, bodySites: ['neck'], painLevel: 0, ...changes }, NOW);
}

it('reports missing fields in the order of the form', () => {
  const result = parseRecordDraft(EMPTY_DRAFT, NOW);

  expect(!result.isValid && Object.keys(result.messages)).toEqual(['bodySites', 'painLevel']);
});

it.each([
  [5, true],
  [6, false],
])('treats a time %i minutes ahead as valid: %s', (minuteCount, isValid) => {
  const recordedAt = toZonedTime(NOW.epochMs + minuteCount * MINUTE_MS, TOKYO);

  expect(parseChanges({ recordedAt }).isValid).toBe(isValid);
});

it.each([
  [1000, true],
  [1001, false],
])('treats a note of %i code points as valid: %s', (length, isValid) => {
  expect(parseChanges({ note: '𠮷'.repeat(length) }).isValid).toBe(isValid);
});

it.each(['1.5', '-3', '12枚', '100'])('names the allowed values for the count %s', (countText) => {
  expect(parseChanges({ dressingUses: [{ dressingTypeId: 1, countText }] })).toMatchObject({
    messages: { dressingUses: expect.stringContaining('使った数は0から99まで') },
  });
});

it('leaves out a dressing whose count is zero', () => {
  expect(parseChanges({ dressingUses: [{ dressingTypeId: 1, countText: '０' }] })).toMatchObject({
    output: { dressingUses: [] },
  });
});

it('changes a time from another zone at that zone’s offset', () => {
  const wallTime = { localDate: '2027-01-10', minuteOfDay: 20 * 60 + 5 };

  const { recordedAt } = setDraftTime({ ...EMPTY_DRAFT, recordedAt: NOW }, wallTime, HONOLULU);

  expect(recordedAt).toEqual({ ...NOW, epochMs: NOW.epochMs - 10 * MINUTE_MS });
});
