// A calendar that shares no code with the app's: whole days since 1970, and nothing else.

export const dayNumber = (day) => Date.parse(day) / 86_400_000;
const dayNamed = (number) => new Date(number * 86_400_000).toISOString().slice(0, 10);
export const nextDay = (day, count = 1) => dayNamed(dayNumber(day) + count);

// 1 January 1970 was a Thursday.
export const weekdayOf = (day) => (dayNumber(day) + 4) % 7;
const monthNumber = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

export function isOnSchedule(rule, beat, day) {
  const inStep = (count) => (count(day) - count(beat)) % rule.every === 0;
  if (rule.kind === 'daily') return inStep(dayNumber);
  if (rule.kind === 'weekly')
    return (
      inStep((date) => Math.floor((dayNumber(date) + 4 - rule.weekStart) / 7)) &&
      rule.weekdays.includes(weekdayOf(day))
    );
  const date = Number(day.slice(8));
  const isLastOfMonth = nextDay(day).endsWith('-01');
  return (
    inStep(monthNumber) && (date === rule.dayOfMonth || (isLastOfMonth && date < rule.dayOfMonth))
  );
}

/** The first day from `from` on that is on the schedule, found by trying each in turn. */
export function search(rule, beat, from) {
  let day = from;
  while (!isOnSchedule(rule, beat, day)) day = nextDay(day);
  return day;
}
