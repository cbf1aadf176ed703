/** The device has too little free space for a write. */
export class DiskFullError extends Error {
  override name = 'DiskFullError';
}

/** Android's SQLite error has no numeric code, so SQLITE_FULL is recognised by its message. */
export function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof DiskFullError ||
    (error instanceof Error && error.message.includes('database or disk is full'))
  );
}

/** A database has a higher schema version than this release knows. */
export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

/** The `AbortSignal` of a PDF build, a backup or a restore was aborted. */
export class TaskCancelledError extends Error {
  override name = 'TaskCancelledError';
}

/** A task did not finish within its timeout. */
export class TaskTimeoutError extends Error {
  override name = 'TaskTimeoutError';
}

/** The PDF was built, but neither the mail composer nor the share sheet opened. */
export class DeliveryError extends Error {
  override name = 'DeliveryError';
}
