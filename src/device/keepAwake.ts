export interface KeepAwake {
  /** Keeps the screen on until `task` settles. */
  runAwake: <Result>(task: () => Promise<Result>) => Promise<Result>;
}
