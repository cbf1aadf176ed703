import type { SkinCondition, SymptomLevel } from '../types/record';

export const SYMPTOM_LEVELS: readonly SymptomLevel[] = [0, 1, 2, 3, 4, 5];

export const SKIN_CONDITIONS: readonly SkinCondition[] = [
  'blister',
  'erosion',
  'deep_wound',
  'crust',
  'epithelialized',
  'erythema',
  'swelling',
  'pus',
  'exudate',
  'bleeding',
  'odor',
];
