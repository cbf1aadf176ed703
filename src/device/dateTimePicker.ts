import type { ComponentType } from 'react';

import type { WallTime } from '../types/time';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: WallTime;
  colors: { scheme: 'light' | 'dark'; accent: string; text: string };
  onChange: (value: WallTime) => void;
  /** Called when a picker that is a system dialog (Android) closes. The caller then unmounts it. */
  onClose: () => void;
}

/** The system's picker, shown while it is mounted: inline on iOS, as a dialog on Android. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
