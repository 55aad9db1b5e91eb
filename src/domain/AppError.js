/** An error whose `code` selects the text that users see. */
export class AppError extends Error {
  constructor(code, message, {details = null, cause} = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
    this.cause = cause;
  }
}

/** Runs a SQLite, file or keychain operation and reports any failure as `storage_failed`. */
export async function runStorageOperation(operation) {
  try {
    return await operation();
  } catch (cause) {
    throw new AppError(
      'storage_failed',
      `Storage operation failed: ${cause?.message ?? cause}`,
      {cause},
    );
  }
}
