import type { AppDependencies } from '../src/services/dependencies';
import type { ConditionName } from './conditions';

/** What a browser test sets before the page loads. */
export interface PreviewOptions {
  /** Stops the app's clock at this instant, in epoch milliseconds. */
  fixedTime?: number;
  conditions?: ConditionName[];
  /** Statements that run once, after the scenario has loaded. */
  sql?: string;
}

/** What a browser test can call once the app has started. */
export interface PreviewControls {
  dependencies: AppDependencies;
  applyCondition: (name: ConditionName) => void;
  /** Writes the database and the photos to IndexedDB now. */
  saveState: () => Promise<void>;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    previewControls: PreviewControls;
  }
}
