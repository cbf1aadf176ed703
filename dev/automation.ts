import type { AppDependencies } from '../src/services/dependencies';
import type { ConditionName } from './conditions';

/** What a browser test sets before the page loads. */
export interface PreviewOptions {
  /** Stops the app's clock at this instant, in epoch milliseconds. */
  fixedTime?: number;
  conditions?: ConditionName[];
  /** Statements that run once, after the scenario has loaded. */
  sql?: string;
  /** Writes to IndexedDB only on `saveState`, so that timings leave that write out. */
  isAutosaveDisabled?: boolean;
}

/** What a browser test can call once the app has started. */
export interface PreviewControls {
  dependencies: AppDependencies;
  applyCondition: (name: ConditionName) => void;
  /** Writes the database and the photos to IndexedDB now. */
  saveState: () => Promise<void>;
  /** The `performance.now()` at which the data had loaded and the app could start. */
  readyAt: number;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    previewControls: PreviewControls;
  }
}
