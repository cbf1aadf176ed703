import { useState } from 'react';

import { getTrailingPeriod } from '../../domain/time';
import { findLastClinicVisit } from '../../services/reminderOccurrences';
import type { ShareOptions } from '../../types/share';
import type { Period } from '../../types/time';
import { useServiceQuery } from '../queries';
import { useToday } from '../time';

export type PeriodPreset = 'week' | 'month' | 'sinceLastVisit';

export type ContentOptions = Omit<ShareOptions, 'period'>;

export interface ShareOptionsState {
  options: ShareOptions;
  availablePresets: PeriodPreset[];
  /** Null after a date was set by hand. */
  selectedPreset: PeriodPreset | null;
  selectPeriod: (period: PeriodPreset | Period) => void;
  changeContent: (changes: Partial<ContentOptions>) => void;
}

const DEFAULT_CONTENT: ContentOptions = {
  bodySite: null,
  includesPhotos: true,
  includesSensitivePhotos: false,
  compression: 'standard',
};

/** Holds the choices of Share Records. A preset's dates follow today's date. */
export function useShareOptions(): ShareOptionsState {
  const today = useToday();
  const { data: lastVisit } = useServiceQuery(['lastClinicVisit', today], findLastClinicVisit);
  const [periodChoice, selectPeriod] = useState<PeriodPreset | Period>('month');
  const [content, setContent] = useState(DEFAULT_CONTENT);

  const presetPeriods: Record<PeriodPreset, Period> = {
    week: getTrailingPeriod(today, 7),
    month: getTrailingPeriod(today, 30),
    sinceLastVisit: { startDate: lastVisit?.localDate ?? today, endDate: today },
  };
  const isPreset = typeof periodChoice === 'string';
  return {
    options: { ...content, period: isPreset ? presetPeriods[periodChoice] : periodChoice },
    availablePresets: lastVisit ? ['week', 'month', 'sinceLastVisit'] : ['week', 'month'],
    selectedPreset: isPreset ? periodChoice : null,
    selectPeriod,
    changeContent: (changes) => setContent((current) => ({ ...current, ...changes })),
  };
}
