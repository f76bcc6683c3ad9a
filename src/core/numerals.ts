const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's ten digits in a row, so a digit's value is its place in the row. */
function valueOf(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
  return before % 10;
}

/** A whole number typed in the digits of any script, or NaN. */
export function wholeNumber(typed: string): number {
  const digits = [...typed.replace(/\p{Cf}/gu, '').trim()];
  if (digits.length === 0 || !digits.every((digit) => DIGIT.test(digit))) return NaN;
  return digits.reduce((number, digit) => number * 10 + valueOf(digit), 0);
}
