import { useState } from 'react';

import { getTrailingPeriod } from '../../domain/time';
import { findLastClinicVisit } from '../../services/reminderOccurrences';
import type { BodySite } from '../../types/bodySite';
import type { ShareOptions } from '../../types/share';
import type { Period } from '../../types/time';
import { useServiceQuery } from '../queries';
import { useToday } from '../time';

export type PeriodPreset = 'week' | 'month' | 'sinceLastVisit';

export type ContentOptions = Omit<ShareOptions, 'period' | 'bodySite'>;

export interface ShareOptionsState {
  options: ShareOptions;
  availablePresets: PeriodPreset[];
  /** Null after a date was set manually. */
  selectedPreset: PeriodPreset | null;
  selectPeriod: (period: PeriodPreset | Period) => void;
  selectSite: (bodySite: BodySite | null) => void;
  changeContent: (changes: Partial<ContentOptions>) => void;
}

const DEFAULT_CONTENT: ContentOptions = {
  includesPhotos: true,
  includesSensitivePhotos: false,
  compression: 'standard',
};

/**
 * Holds the choices of Share Records. A preset's dates follow today's date. A change of period or
 * site resets `includesSensitivePhotos`, because the user agreed to the earlier selection only.
 */
export function useShareOptions(): ShareOptionsState {
  const today = useToday();
  const { data: lastVisit } = useServiceQuery(['lastClinicVisit', today], findLastClinicVisit);
  const [periodChoice, setPeriodChoice] = useState<PeriodPreset | Period>('month');
  const [bodySite, setBodySite] = useState<BodySite | null>(null);
  const [content, setContent] = useState(DEFAULT_CONTENT);

  function changeContent(changes: Partial<ContentOptions>): void {
    setContent((current) => ({ ...current, ...changes }));
  }

  const presetPeriods: Record<PeriodPreset, Period> = {
    week: getTrailingPeriod(today, 7),
    month: getTrailingPeriod(today, 30),
    sinceLastVisit: { startDate: lastVisit?.localDate ?? today, endDate: today },
  };
  const isPreset = typeof periodChoice === 'string';
  return {
    options: {
      ...content,
      bodySite,
      period: isPreset ? presetPeriods[periodChoice] : periodChoice,
    },
    availablePresets: lastVisit ? ['week', 'month', 'sinceLastVisit'] : ['week', 'month'],
    selectedPreset: isPreset ? periodChoice : null,
    selectPeriod: (period) => {
      setPeriodChoice(period);
      changeContent({ includesSensitivePhotos: false });
    },
    selectSite: (site) => {
      setBodySite(site);
      changeContent({ includesSensitivePhotos: false });
    },
    changeContent,
  };
}
