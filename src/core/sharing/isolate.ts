const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}]/u;

/** Fences text off with invisible marks, so that it cannot reorder what stands around it. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}

export function isolateIfRightToLeft(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? isolate(text) : text;
}
