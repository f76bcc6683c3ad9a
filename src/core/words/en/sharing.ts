import { LIMITS } from '../../model';
import { MOST_TEXT } from '../../text';
import { counted, number } from './grammar';

export const sharing = {
  paste: {
    /** What someone writes beside a line to say that it is done. */
    doneWord: 'done',
    added: (count: number): string => `Added ${counted(count, 'task')}`,
    reopened: (count: number): string => `Reopened ${counted(count, 'task')}`,
    reopenedOne: (title: string): string => `Reopened “${title}”`,
    ticked: (count: number): string => `Ticked ${counted(count, 'task')}`,
    tickedFor: (count: number, name: string): string => `Ticked ${number(count)} for ${name}`,
    unchanged: 'Nothing changed.',
    linesTooLong: (count: number): string =>
      `${counted(count, 'line')} left here: too long for the limit of ${LIMITS.taskTitleLength} characters.`,
    refusals: {
      tooManyLines: `Too many lines: paste up to ${number(LIMITS.pastedLines)} at a time.`,
      tooManyLongLines: `Not pasted: over ${number(MOST_TEXT.field)} characters are in lines too long for a task.`,
      field: `Not pasted: a field holds up to ${number(MOST_TEXT.field)} characters.`,
      paste: `Not pasted: the limit is ${number(MOST_TEXT.paste)} characters at a time.`,
    },
  },
  review: {
    heading: 'Check what was pasted',
    hint: 'Tap a line to change what happens to it.',
    otherList: (title: string): string =>
      `This was sent from “${title}”. To tick that list, open it and paste there.`,
    settled: 'No change',
    confirm: 'Confirm',
    toAdd: (count: number): string => `${number(count)} to add`,
    toReopen: (count: number): string => `${number(count)} to reopen`,
    toTick: (count: number): string => `${number(count)} to tick`,
    nothingToDo: 'Nothing will change',
    stranger: (sign: string): string => `Nobody here is “${sign}”`,
    outcomes: {
      add: 'New task',
      addDone: 'New task, already ticked',
      tick: 'Tick',
      tickFor: (whose: string): string => `Tick for ${whose}`,
      early: 'Done early',
      earlyBy: (whose: string): string => `Done early by ${whose}`,
      reopen: 'Open it again',
      handBack: `Over ${LIMITS.taskTitleLength} characters: goes back to the field`,
      waits: (name: string): string => `Not ticked: ${name}’s turn comes first`,
      heading: 'Heading, left out',
      howTo: 'How to answer, left out',
      remark: 'Message, left out',
      alreadyThere: 'Already on the list',
      alreadyDone: 'Already ticked',
      dropped: 'Left out',
    },
    choices: {
      label: 'What to do with this line',
      add: 'Add',
      tick: 'Tick',
      reopen: 'Reopen',
      handBack: 'Shorten it',
      asWritten: 'Keep as written',
      drop: 'Leave out',
    },
  },
  share: {
    list: 'Share as text',
    sendTasks: (name: string): string => `Send ${name}’s tasks`,
    /** Other phones know a message by this line. Keep it under 120 characters. */
    howToAnswer: 'To answer, copy this message, put ✅ beside what you’ve done and send it back.',
    nothingFor: (name: string): string => `${name} has nothing to do in the next seven days.`,
    nothingToShare: 'There is nothing in this list to share.',
    copied: 'Copied to the clipboard.',
    downloaded: 'Picture downloaded.',
    failed: (cause: string): string => `Could not share: ${cause}`,
  },
};
