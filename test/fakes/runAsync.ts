/** Runs `operation` as a native call does: its result resolves and its exception rejects. */
export function runAsync<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
