import { BODY_SITES } from '../../src/constants/bodySites';
import type { BodySite } from '../../src/types/bodySite';
import type { RecordTemplate } from './history';
import { describeSymptoms, getCyclicItem, toSymptomLevel } from './symptoms';

/** 20,000 records then span ten years. */
const RECORDS_PER_DAY = 5.5;
export const PHOTOS_PER_RECORD = 3;

// The lengths of the cyclic lists have no common factor, so their values are independent.
const COMMON_SITES: BodySite[] = ['left_knee', 'right_elbow', 'back', 'left_hand', 'right_ankle'];
const PAIN_LEVELS = [2, 1, 3, 2, 0, 3, 4, 2, 1, 3, 2, 4, 1];
const DRESSING_COUNTS = [{ foam: 2, bandage: 1 }, { gauze: 3 }, { foam: 1, gauze: 1 }];
const RARE_SITE_INTERVAL = 7;
const WORST_PAIN_INTERVAL = 199;

/**
 * Returns `recordCount` records at a constant rate, the newest yesterday, for measuring speed. The
 * newest records are the same for every `recordCount`. Pain 5 and most sites are rare.
 */
export function listUniformRecords(recordCount: number): RecordTemplate[] {
  return Array.from({ length: recordCount }, (_, index): RecordTemplate => {
    const painLevel = toSymptomLevel(
      index % WORST_PAIN_INTERVAL === 0 ? 5 : getCyclicItem(PAIN_LEVELS, index),
    );
    const sites = index % RARE_SITE_INTERVAL === 0 ? BODY_SITES : COMMON_SITES;
    const dayPosition = index / RECORDS_PER_DAY;
    return {
      ...describeSymptoms(painLevel, index),
      daysAgo: 1 + Math.floor(dayPosition),
      minuteOfDay: Math.round((21 - 14 * (dayPosition % 1)) * 60),
      bodySites: [getCyclicItem(sites, index)],
      photos: Array.from({ length: PHOTOS_PER_RECORD }, (_, position) => ({
        severity: painLevel,
        orientation: position === 1 ? 'portrait' : 'landscape',
      })),
      dressingCounts: getCyclicItem(DRESSING_COUNTS, index),
    };
  });
}
