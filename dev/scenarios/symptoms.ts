import type { SkinCondition, SymptomLevel } from '../../src/types/record';
import type { RecordTemplate } from './history';

const NOTES: Record<SymptomLevel, string[]> = {
  0: ['ふさがってきた', '保湿だけにした', ''],
  1: ['朝は落ち着いていた', 'かさぶたの周りが少しかゆそう', ''],
  2: ['赤みが引いてきた', '学校では気にならなかった', '', '寝ている間にかいてしまった'],
  3: ['お風呂のあとに交換', '水ぶくれを1つ処置した', '', 'ガーゼに少ししみていた'],
  4: ['はがすときに痛がった', 'ぬらしながら、ゆっくりはがした', '夜中に一度起きた'],
  5: [
    '転んで広くむけた。交換に1時間かかった',
    '痛みが強く、休みながら交換した。次の受診で相談する',
  ],
};

const SKIN_CONDITIONS: Record<SymptomLevel, SkinCondition[]> = {
  0: ['epithelialized'],
  1: ['crust'],
  2: ['erythema'],
  3: ['blister', 'erythema'],
  4: ['erosion', 'exudate'],
  5: ['erosion', 'exudate', 'bleeding'],
};

export function toSymptomLevel(value: number): SymptomLevel {
  return Math.max(0, Math.min(5, Math.round(value))) as SymptomLevel;
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Returns a note, itch and skin conditions that suit `painLevel` and vary with `index`. */
export function describeSymptoms(
  painLevel: SymptomLevel,
  index: number,
): Pick<RecordTemplate, 'painLevel' | 'itchLevel' | 'skinConditions' | 'note'> {
  const isDetailed = index % 3 !== 2;
  return {
    painLevel,
    itchLevel: isDetailed ? toSymptomLevel(4 - Math.abs(painLevel - 1.5)) : null,
    skinConditions: isDetailed ? SKIN_CONDITIONS[painLevel] : [],
    note: getCyclicItem(NOTES[painLevel], index),
  };
}
