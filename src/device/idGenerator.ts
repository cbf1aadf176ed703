export interface IdGenerator {
  /** Returns a unique id that matches `[0-9a-z-]+`, for use in file names. */
  generateId: () => string;
}
