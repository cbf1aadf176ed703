export interface Haptics {
  /** Never throws: a device without haptics must not fail a save. */
  playSuccess: () => void;
}
