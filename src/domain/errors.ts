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
