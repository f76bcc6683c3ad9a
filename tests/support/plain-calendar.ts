// A calendar that shares no code with the app's: whole days since 1970, and nothing else.

export const dayNumber = (day) => Date.parse(day) / 86_400_000;
const dayNamed = (number) => new Date(number * 86_400_000).toISOString().slice(0, 10);
export const nextDay = (day, count = 1) => dayNamed(dayNumber(day) + count);

// 1 January 1970 was a Thursday.
const weekNumber = (day) => Math.floor((dayNumber(day) + 3) / 7);
const monthNumber = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

export function isOnSchedule(repeat, beat, day) {
  const inStep = (count) => (count(day) - count(beat)) % repeat.every === 0;
  if (repeat.kind === 'daily') return inStep(dayNumber);
  if (repeat.kind === 'weekly')
    return inStep(weekNumber) && repeat.weekdays.includes((dayNumber(day) + 4) % 7);
  const date = Number(day.slice(8));
  const isLastOfMonth = nextDay(day).endsWith('-01');
  return (
    inStep(monthNumber) &&
    (date === repeat.dayOfMonth || (isLastOfMonth && date < repeat.dayOfMonth))
  );
}
