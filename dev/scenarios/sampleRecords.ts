import type { BodySite } from '../../src/types/bodySite';
import type { RecordTemplate } from './history';
import { describeSymptoms, getCyclicItem, toSymptomLevel } from './symptoms';

/** A wound that is recorded every `intervalDays` while its pain falls. */
interface Wound extends Pick<RecordTemplate, 'minuteOfDay' | 'dressingCounts'> {
  bodySite: BodySite;
  daysAgo: [first: number, last: number];
  pain: [first: number, last: number];
  intervalDays: number;
}

const KNEE_DRESSINGS = { foam: 3, bandage: 1 };

// prettier-ignore
const WOUNDS: Wound[] = [
  { bodySite: 'left_sole', daysAgo: [90, 66], pain: [4, 0], intervalDays: 1, minuteOfDay: 1190, dressingCounts: { foam: 1, bandage: 1 } },
  { bodySite: 'left_knee', daysAgo: [84, 60], pain: [3, 0], intervalDays: 3, minuteOfDay: 1215, dressingCounts: KNEE_DRESSINGS },
  { bodySite: 'right_ankle', daysAgo: [64, 30], pain: [4, 0], intervalDays: 1, minuteOfDay: 1200, dressingCounts: { foam: 2, gauze: 1 } },
  { bodySite: 'back', daysAgo: [88, 4], pain: [2, 1], intervalDays: 4, minuteOfDay: 480, dressingCounts: { gauze: 4 } },
  { bodySite: 'left_knee', daysAgo: [28, 2], pain: [5, 1.8], intervalDays: 1, minuteOfDay: 1205, dressingCounts: KNEE_DRESSINGS },
  { bodySite: 'buttocks', daysAgo: [20, 11], pain: [3, 0], intervalDays: 3, minuteOfDay: 1245, dressingCounts: { gauze: 2, ointment: 1 } },
  { bodySite: 'left_hand', daysAgo: [17, 5], pain: [3, 1], intervalDays: 3, minuteOfDay: 455, dressingCounts: { gauze: 2 } },
  { bodySite: 'right_elbow', daysAgo: [6, 4], pain: [5, 3], intervalDays: 1, minuteOfDay: 1160, dressingCounts: { gauze: 2 } },
];

const LATEST_RECORDS: RecordTemplate[] = [
  {
    ...describeSymptoms(0, 0),
    daysAgo: 1,
    minuteOfDay: 7 * 60 + 45,
    bodySites: ['left_hand'],
    photos: [{ severity: 0, orientation: 'landscape' }],
    dressingCounts: {},
  },
  {
    ...describeSymptoms(4, 0),
    daysAgo: 1,
    minuteOfDay: 19 * 60 + 50,
    bodySites: ['left_knee'],
    photos: [{ severity: 3, orientation: 'portrait' }],
    dressingCounts: KNEE_DRESSINGS,
  },
  {
    ...describeSymptoms(1, 0),
    daysAgo: 0,
    minuteOfDay: 8 * 60 + 5,
    bodySites: ['back'],
    photos: [],
    dressingCounts: { gauze: 4 },
  },
  {
    ...describeSymptoms(3, 0),
    daysAgo: 0,
    minuteOfDay: 20 * 60 + 15,
    bodySites: ['left_knee', 'right_elbow'],
    photos: [
      { severity: 2, orientation: 'landscape', bodySite: 'left_knee' },
      { severity: 3, orientation: 'portrait', bodySite: 'right_elbow' },
    ],
    dressingCounts: KNEE_DRESSINGS,
  },
];

const PAIN_VARIATIONS = [0, 0.3, -0.6, 0.6, -0.3, 0, -0.8];
const MINUTE_VARIATIONS = [0, 10, -15, 5, -5];

function listWoundRecords(wound: Wound): RecordTemplate[] {
  const [firstDay, lastDay] = wound.daysAgo;
  const [firstPain, lastPain] = wound.pain;
  const recordCount = Math.floor((firstDay - lastDay) / wound.intervalDays) + 1;

  return Array.from({ length: recordCount }, (_, index): RecordTemplate => {
    const trend = firstPain + ((lastPain - firstPain) * index) / (recordCount - 1);
    const severity = toSymptomLevel(trend);
    const photos: RecordTemplate['photos'] = [
      { severity, orientation: 'landscape' },
      { severity, orientation: 'portrait' },
    ];
    return {
      ...describeSymptoms(toSymptomLevel(trend + getCyclicItem(PAIN_VARIATIONS, index)), index),
      daysAgo: firstDay - index * wound.intervalDays,
      minuteOfDay: wound.minuteOfDay + getCyclicItem(MINUTE_VARIATIONS, index),
      bodySites: [wound.bodySite],
      photos: photos.slice(0, getCyclicItem([1, 2, 1, 0], index)),
      dressingCounts: wound.dressingCounts,
    };
  });
}

/** Three months of one child's records, with an occasional day left out. */
export function listSampleRecords(): RecordTemplate[] {
  const woundRecords = WOUNDS.flatMap(listWoundRecords).filter(({ daysAgo }) => daysAgo % 16 !== 3);
  return [...woundRecords, ...LATEST_RECORDS];
}
