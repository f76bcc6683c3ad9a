import { causeOf } from '../../core/errors';

export type OpenFault = 'elsewhere' | 'newer' | 'damaged' | 'unavailable';

/** SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB. No binding passes on the code. */
export function isDamage(cause: string): boolean {
  return /malformed|not a database/i.test(cause);
}

export class OpenError extends Error {
  readonly fault: OpenFault;

  constructor(fault: OpenFault, cause: string) {
    super(cause);
    this.fault = fault;
  }

  static from(error: unknown): OpenError {
    if (error instanceof OpenError) return error;
    const cause = causeOf(error);
    return new OpenError(isDamage(cause) ? 'damaged' : 'unavailable', cause);
  }
}
