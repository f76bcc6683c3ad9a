import { counted, number } from './grammar';

export const sharing = {
  paste: {
    added: (count: number, heading: string | null): string =>
      `Added ${counted(count, 'task')}${heading ? ` from “${heading}”` : ''}`,
    linesTooLong: (count: number, limit: number): string =>
      `${counted(count, 'line')} left here: too long for the limit of ${limit} characters.`,
    tooManyLines: (limit: number): string =>
      `Too many lines: paste up to ${number(limit)} at a time.`,
  },
  share: {
    list: 'Share as text',
    sendTasks: (name: string): string => `Send ${name}’s tasks`,
    nothingFor: (name: string): string => `${name} has no open tasks in this list.`,
    copied: 'Copied to the clipboard.',
    downloaded: 'Picture downloaded.',
    failed: (cause: string): string => `Could not share: ${cause}`,
  },
};
