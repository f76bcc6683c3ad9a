import { causeOf } from '../../core/errors';

export type OpenFault = 'elsewhere' | 'newer' | 'damaged' | 'insecure' | 'unavailable';

/** What the app's own checks found. The catalogue has a sentence for each. */
export type Finding =
  | { code: 'format'; found: number; known: number }
  | { code: 'record'; table: string }
  | { code: 'tables' | 'settings' };

/** SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB. No binding passes on the code. */
export function isDamage(cause: string): boolean {
  return /malformed|not a database/i.test(cause);
}

/** Its message is empty, unless the system gave the cause in its own words. */
export class OpenError extends Error {
  readonly fault: OpenFault;
  readonly finding: Finding | null;

  constructor(fault: OpenFault, finding: Finding | null = null, cause = '') {
    super(cause);
    this.fault = fault;
    this.finding = finding;
  }

  static from(error: unknown): OpenError {
    if (error instanceof OpenError) return error;
    const cause = causeOf(error);
    return new OpenError(isDamage(cause) ? 'damaged' : 'unavailable', null, cause);
  }
}
