import { causeOf } from '../../core/errors';

export type OpenFault = 'elsewhere' | 'newer' | 'damaged' | 'insecure' | 'unavailable';

/** What the app's own checks found. The catalogue has a sentence for each. */
export type Finding =
  | { code: 'format'; found: number; known: number }
  | { code: 'record'; table: string }
  | { code: 'tables' | 'settings' };

/** No binding passes on SQLITE_CORRUPT or SQLITE_NOTADB, so they are known by their words. */
export function isDamage(cause: string): boolean {
  return /^damaged$|malformed|not a database/i.test(cause);
}

/** Its message is the system's own words for the cause. With a finding, it is the fault's code. */
export class OpenError extends Error {
  readonly fault: OpenFault;
  readonly finding: Finding | null;

  constructor(fault: OpenFault, finding: Finding | null = null, cause = '') {
    super(finding ? fault : cause);
    this.fault = fault;
    this.finding = finding;
  }

  static from(error: unknown): OpenError {
    if (error instanceof OpenError) return error;
    const cause = causeOf(error);
    return new OpenError(isDamage(cause) ? 'damaged' : 'unavailable', null, cause);
  }
}
