export type BackupErrorReason =
  /** The file is not an Inkgrid backup. */
  | 'foreign'
  /** The file ends before the backup does. */
  | 'truncated'
  /** The file is an Inkgrid backup with invalid content. */
  | 'damaged'
  | 'newerVersion'
  | 'tooLarge'
  | 'tooManyProfiles'
  | 'unreadableFile'
  | 'unreadableStorage'
  | 'diskFull';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackupError';
  }
}

/** Settles as `promise` does, but with any rejection wrapped in a `BackupError` of `reason`. */
export function attributeFailure<Result>(
  reason: BackupErrorReason,
  promise: Promise<Result>,
): Promise<Result> {
  return promise.catch((cause: unknown) => {
    throw new BackupError(reason, String(cause), { cause });
  });
}
