import { APP_NAME } from '../../identity';
import { LIMITS } from '../../model';
import type { Refusal } from '../../refusal';
import type { Suggestion } from '../../suggestions';
import { MOST_TEXT } from '../../text';
import { ended, listed, type Grammar } from '../grammar';

const TASKS = { one: 'task', other: 'tasks' };
const CHORES = { one: 'chore', other: 'chores' };
const ITEMS = { one: 'item', other: 'items' };

const tooLong = (limit: string) => `Too long: the limit is ${limit} characters.`;

const IN_NORTH_AMERICA = {
  dishes: 'Do the dishes',
  worktops: 'Wipe the counters',
  bins: 'Take out the trash',
  shop: 'Buy groceries',
};

export const app = ({ n, counted, plural, region }: Grammar) => ({
  pageTitle: `${APP_NAME}`,
  firstListTitle: 'Chores',
  actions: {
    back: 'Back',
    cancel: 'Cancel',
    delete: 'Delete',
    dismiss: 'Dismiss',
    retry: 'Retry',
    save: 'Save',
    undo: 'Undo',
  },
  refusals: {
    emptyName: 'Enter a name.',
    emptyListTitle: 'Give the list a name.',
    emptyTaskTitle: 'Enter a title.',
    longName: tooLong(n(LIMITS.nameLength)),
    longListTitle: tooLong(n(LIMITS.listTitleLength)),
    longTaskTitle: tooLong(n(LIMITS.taskTitleLength)),
    tooManyTasks: `The limit is ${n(LIMITS.tasks)} tasks. Delete or clear some to make room.`,
    tooManyLists: `The limit is ${n(LIMITS.lists)} lists. Delete one to make room.`,
    noWeekdays: 'Choose at least one weekday.',
    badRepeat: 'A number under Repeat is out of range.',
    badDate: 'That is not a valid date or time.',
    badSetting: 'That is not a valid setting.',
    lastList: 'The last list cannot be deleted.',
    listGone: 'That list has been deleted.',
  } satisfies Record<Refusal, string>,
  onboarding: {
    heading: 'Who shares the chores?',
    intro: 'One list for the two of you, ticked off straight from the home screen.',
    privacy: 'The list lives on this phone only. There is no account, no sync and no backup.',
    continue: 'Continue',
  },
  lists: {
    heading: 'Lists',
    counts: (open: number, total: number) => `${n(open)} open · ${n(total)} total`,
    countsOfCurrent: (open: number, total: number) =>
      `${n(open)} open · ${n(total)} total · Current`,
    withDue: (title: string, due: number) => `${title}, ${n(due)} due`,
    newList: 'New list',
    create: 'Create',
    name: 'List name',
    rename: (title: string) => `Rename ${title}`,
    renameHeading: 'Rename list',
    delete: (title: string) => `Delete ${title}`,
    confirm: (title: string) => `Delete “${title}”?`,
    willLose: (count: number) =>
      `${counted(count, TASKS)} will be lost. What you ticked off stays in the recap.`,
    nothingToLose: 'It has no tasks. What you ticked off stays in the recap.',
  },
  recap: {
    heading: 'Recap',
    span: (first: string, last: string) => `Last ${n(7)} days · ${first} – ${last}`,
    partDay: (day: string, time: string) => `The first bar is ${day}, from ${time}.`,
    countFor: (label: string, count: number) => `${label}: ${n(count)}`,
    done: (count: number) => plural(count, { one: 'chore done', other: 'chores done' }),
    summary: (count: number) => `Last ${n(7)} days: ${counted(count, CHORES)} done`,
    times: (title: string, count: number) => (count > 1 ? `${title} ×${n(count)}` : title),
    doneBy: (title: string, name: string) => `${title} (${name})`,
    sharedBy: (title: string, shares: readonly { name: string; count: number }[]) =>
      `${title} (${shares.map(({ name, count }) => `${name} ${n(count)}`).join(', ')})`,
    shop: (list: string, count: number) => `${list}: ${counted(count, ITEMS)}`,
    shopOfDeletedList: (count: number) => `A deleted list: ${counted(count, ITEMS)}`,
    empty: `Nothing ticked off in the last ${n(7)} days.`,
    showAll: 'Show all',
    showFewer: 'Show fewer',
    shareText: 'Share text',
    sharePicture: 'Share picture',
  },
  settings: {
    heading: 'Settings',
    names: 'Names',
    list: 'List',
    hideCompleted: 'Hide completed',
    widget: 'Widget',
    textSize: 'Text size',
    textSizes: { S: 'Small', M: 'Medium', L: 'Large' },
    opacity: 'Background opacity',
    percent: (value: number) => `${n(value)}%`,
    openWidget: 'Open the widget on its own page',
  },
  aboutWidget: {
    description: 'Tick off chores without opening the app.',
    caption: 'The home screen widget. It works with the app closed.',
    preview: 'A preview. Ticks here are not saved.',
    cannotRead: 'The list could not be read. Open the app.',
    notSaved: 'Not saved. Open the app.',
  },
  list: {
    menu: 'More options',
    sortModes: { added: 'Added', due: 'Due date', assignee: 'Assignee' },
    sortedBy: { added: 'Sort: Added', due: 'Sort: Due date', assignee: 'Sort: Assignee' },
    progress: (open: number, done: number) =>
      done > 0 ? `${n(open)} open · ${n(done)} done` : `${n(open)} open`,
    entry: 'Add a task',
    add: 'Add',
    empty: 'No tasks yet — type one below.',
    allDone: 'All done',
    nothingToday: 'Nothing is due today.',
    sections: { comingUp: 'Coming up', done: 'Done' },
    moreFor: (title: string) => `More for ${title}`,
    /** Ends with the badges' letters, so that voice control answers to what is on the screen. */
    assign: (title: string, whose: string, initials: string) =>
      `Assign ${title}, now ${whose}${initials && ` (${initials})`}`,
    tickedOn: (day: string) => `Last ticked: ${day}`,
    missed: (count: number) => `${counted(count, { one: 'repeat', other: 'repeats' })} missed`,
    skipMissed: 'Skip missed',
    showCompleted: 'Show completed',
    clearCompleted: 'Clear completed',
    untickAll: 'Untick all',
    hint: {
      title: 'Tick from your home screen',
      ios: `Hold your home screen, tap Edit, then Add Widget, and choose ${APP_NAME}.`,
      android: `Hold your home screen, tap Widgets, and drag ${APP_NAME} into place.`,
      web: 'The phone app has a home screen widget. Try it here under Settings.',
    },
  },
  whose: {
    thisTime: 'This time',
    fromNowOn: 'From now on',
    didIt: 'Who did it',
    thisTimeName: (who: string) => `${who} this time`,
    fromNowOnName: (who: string) => `${who} from now on`,
    didItName: (who: string) => `${who} did it`,
  },
  quick: {
    label: (title: string) => `Quick choices for ${title}`,
    every: {
      daily: (count: number) => `${n(count)} days`,
      weekly: (count: number) => `${n(count)} weeks`,
      monthly: (count: number) => `${n(count)} months`,
    },
    remind: 'Remind',
  },
  away: {
    menu: 'Away…',
    heading: 'Away',
    backOn: 'Back on',
    help: 'The chosen chores rest until then, with no reminders.',
    nothing: 'No repeat is due before that day.',
    tooSoon: 'Choose a day after today.',
    rest: (count: number) => `Rest ${counted(count, CHORES)}`,
    resting: (count: number) => `Resting ${counted(count, CHORES)}`,
    until: (day: string) => `Away. Back: ${day}`,
    comeBack: 'We’re back',
    cameBack: (count: number) => `${counted(count, CHORES)} back on the list`,
  },
  steps: {
    labels: {
      doneEarly: 'Done early',
      untick: 'Untick',
      doneYesterday: 'Done yesterday',
      tomorrow: 'Tomorrow',
      skip: 'Skip this time',
      skipNext: 'Skip next time',
    },
    tomorrowName: 'Move to tomorrow',
    notices: {
      doneEarly: (title: string) => `Ticked “${title}” early`,
      untick: (title: string) => `Unticked “${title}”`,
      doneYesterday: (title: string) => `Ticked “${title}” for yesterday`,
      tomorrow: (title: string) => `Moved “${title}” to tomorrow`,
      skip: (title: string) => `Skipped “${title}”`,
      skipNext: (title: string) => `Skipped the next “${title}”`,
    },
  },
  notices: {
    deleted: (title: string) => `Deleted “${title}”`,
    ticked: (title: string) => `Ticked “${title}”`,
    assigned: (title: string) => `Reassigned “${title}”`,
    skippedMissed: (count: number) =>
      `Skipped ${counted(count, { one: 'missed repeat', other: 'missed repeats' })}`,
    moved: (title: string, list: string) => `Moved “${title}” to ${list}`,
    turnsEnded: (title: string) => `“${title}” no longer takes turns`,
    cleared: (count: number) => `Cleared ${counted(count, TASKS)}`,
    unticked: (count: number) => `Unticked ${counted(count, TASKS)}`,
    savedOnLeaving: (title: string) => `Saved your changes to “${title}”`,
    notSavedOnLeaving: (title: string, cause: string) =>
      `Your changes to “${title}” were not saved. ${cause}`,
  },
  rule: {
    daily: (count: number) =>
      count === 1 ? 'Every day.' : `Every ${n(count)} days, counted from the last tick.`,
    weekly: (count: number, days: readonly string[]) =>
      `Every ${count === 1 ? 'week' : `${n(count)} weeks`} on ${listed(days, 'and')}.`,
    monthly: (count: number, day: number) =>
      `Every ${count === 1 ? 'month' : `${n(count)} months`} on day ${n(day)}${day > 28 ? ', or the last day if sooner' : ''}.`,
    yearly: (day: string) => ended(`Every year on ${day}`),
  },
  editor: {
    heading: 'Edit task',
    title: 'Title',
    assignee: 'Assignee',
    nobody: 'None',
    due: 'Due',
    noDate: 'None',
    pickDate: 'Pick date',
    time: 'Time',
    date: 'Date',
    dueAt: 'Due at',
    reminder: 'Reminder',
    reminderOff: 'Off',
    offsets: {
      0: 'At time',
      10: `${n(10)} min early`,
      30: `${n(30)} min early`,
      60: `${n(60)} min early`,
      1440: `${n(1)} day early`,
      10080: `${n(1)} week early`,
    },
    needsTime: 'Needs a time',
    reminderPassed: 'Reminder time has passed.',
    moveLater: 'Move later ones too',
    covered: (whose: string) => `This time only: ${whose}.`,
    repeat: 'Repeat',
    noRepeat: 'None',
    kinds: { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' },
    steppers: {
      daily: {
        label: 'Days between repeats',
        more: 'Increase days between repeats',
        less: 'Decrease days between repeats',
      },
      weekly: {
        label: 'Weeks between repeats',
        more: 'Increase weeks between repeats',
        less: 'Decrease weeks between repeats',
      },
      monthly: {
        label: 'Months between repeats',
        more: 'Increase months between repeats',
        less: 'Decrease months between repeats',
      },
      dayOfMonth: {
        label: 'Day of the month',
        more: 'Increase day of the month',
        less: 'Decrease day of the month',
      },
    },
    outOfRange: (max: number) => `Enter a whole number from ${n(1)} to ${n(max)}.`,
    weekdays: 'Weekdays',
    /** `rule` is one of the sentences above. */
    ruleAndNext: (rule: string, first: string, second: string) =>
      ended(`${rule} Next: ${first}, then ${second}`),
    dayFor: (day: string, whose: string) => `${day} (${whose})`,
    takeTurns: 'Take turns',
    turnsEnd: 'Take turns ends, because it needs a repeat that is one person’s.',
    list: 'List',
    leave: { title: 'Keep your changes?', discard: 'Discard' },
    gone: 'This task has been deleted.',
  },
  paste: {
    added: (count: number) => `Added ${counted(count, TASKS)}`,
    reopened: (count: number) => `Reopened ${counted(count, TASKS)}`,
    reopenedOne: (title: string) => `Reopened “${title}”`,
    ticked: (count: number) => `Ticked ${counted(count, TASKS)}`,
    tickedFor: (count: number, name: string) => `Ticked ${n(count)} for ${name}`,
    unchanged: 'Nothing changed.',
    linesTooLong: (count: number) =>
      `${counted(count, { one: 'line', other: 'lines' })} left here: too long for the limit of ${n(LIMITS.taskTitleLength)} characters.`,
    refusals: {
      tooManyLines: `Too many lines: paste up to ${n(LIMITS.pastedLines)} at a time.`,
      tooManyLongLines: `Not pasted: over ${n(MOST_TEXT.field)} characters are in lines too long for a task.`,
      field: `Not pasted: a field holds up to ${n(MOST_TEXT.field)} characters.`,
      paste: `Not pasted: the limit is ${n(MOST_TEXT.paste)} characters at a time.`,
    },
  },
  review: {
    heading: 'Check what was pasted',
    hint: 'Tap a line to change what happens to it.',
    otherList: (title: string) =>
      `This was sent from “${title}”. To tick that list, open it and paste there.`,
    settled: 'No change',
    confirm: 'Confirm',
    toAdd: (count: number) => `${n(count)} to add`,
    toReopen: (count: number) => `${n(count)} to reopen`,
    toTick: (count: number) => `${n(count)} to tick`,
    nothingToDo: 'Nothing will change',
    stranger: (sign: string) => `Nobody here is “${sign}”`,
    outcomes: {
      add: 'New task',
      addDone: 'New task, already ticked',
      tick: 'Tick',
      tickFor: (whose: string) => `Tick for ${whose}`,
      early: 'Done early',
      earlyBy: (whose: string) => `Done early by ${whose}`,
      reopen: 'Open it again',
      handBack: `Over ${n(LIMITS.taskTitleLength)} characters: goes back to the field`,
      waits: (name: string) => `Not ticked: ${name}’s turn comes first`,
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
    sendTasks: (name: string) => `Send ${name}’s tasks`,
    nothingFor: (name: string) => `${name} has nothing to do in the next seven days.`,
    nothingToShare: 'There is nothing in this list to share.',
    copied: 'Copied to the clipboard.',
    downloaded: 'Picture downloaded.',
    failed: (cause: string) => `Could not share: ${cause}`,
  },
  suggestions: {
    heading: 'Or tap some common chores',
    show: 'Suggest chores',
    done: 'Finish',
    /** A country may put in a chore of its own that is done as often. */
    titles: {
      dishes: 'Wash up',
      dinner: 'Cook dinner',
      worktops: 'Wipe the worktops',
      tidy: 'Tidy up',
      pet: 'Feed the pet',
      bins: 'Take out the bins',
      recycling: 'Put out the recycling',
      laundry: 'Laundry',
      vacuum: 'Vacuum',
      mop: 'Mop the floors',
      bathroom: 'Clean the bathroom',
      shop: 'Food shop',
      meals: 'Plan meals',
      plants: 'Water the plants',
      towels: 'Change the towels',
      sheets: 'Change the sheets',
      dust: 'Dust',
      fridge: 'Clean the fridge',
      oven: 'Clean the oven',
      alarms: 'Test smoke alarms',
      ...((region === 'US' || region === 'CA') && IN_NORTH_AMERICA),
    } satisfies Record<Suggestion, string>,
  },
  reminders: {
    channel: 'Chore reminders',
    done: 'Done',
    snooze: `Snooze ${n(1)} hour`,
    openApp: {
      title: `Open ${APP_NAME}`,
      body: 'A chore is due. Open the app to keep your reminders coming.',
    },
    blocked: 'Notifications are off, so reminders will not appear.',
    blockedInBrowser:
      'Notifications are off, so reminders will not appear. Allow notifications for this site under the icon in the address bar.',
    late: 'Reminders may come late, even after a chore is due, until you allow “Alarms & reminders”.',
    browserHelp: 'Allow notifications for this site under the icon in the address bar.',
    failed: (cause: string) => `Reminders could not be set (${cause}). Trying again.`,
  },
  access: {
    reminders: 'Reminders',
    notifications: 'Notifications',
    whileOpen: 'In a browser, reminders appear only while this page is open.',
    exactAlarms: 'Exact alarms',
    exactAlarmsHelp: 'Without exact alarms, Android may deliver a reminder late.',
    onTimeQuestion: 'Get reminders on time?',
    onTimeHelp:
      'Your reminder is saved, but Android may deliver it late. To have it on time, allow “Alarms & reminders” for this app.',
    permissions: { granted: 'Allowed', denied: 'Blocked', unasked: 'Not asked yet' },
    allow: 'Allow',
    openSettings: 'Open settings',
    openSettingsFor: {
      notifications: 'Open settings for notifications',
      exactAlarms: 'Open settings for exact alarms',
    },
  },
  ads: {
    ads: 'Ads',
    personalisedAds: 'Personalised ads',
    adConsent: 'Ad consent',
    adConsentForm: 'Change',
    adsHelp: 'Your names and lists never leave this device, whichever you choose.',
    noAds: 'No ads are shown here, whichever you choose.',
    trackingRefused: 'Ads stay non-personalised until you allow tracking in the phone’s Settings.',
    adFormFailed: 'The consent form could not be opened. Check your connection and try again.',
  },
  storage: {
    headings: {
      elsewhere: 'The app is open elsewhere',
      newer: 'Your list needs a newer version',
      damaged: 'Your list is damaged',
      insecure: 'This address is not secure',
      unavailable: 'Your list could not be opened',
    },
    advice: {
      elsewhere: 'It is open in another tab or window. Close that one to carry on here.',
      newer: 'It was saved by a newer version of this app. Update the app to open it.',
      damaged: 'The file on this device cannot be read. It has been left as it is.',
      insecure: 'A browser stores data only for pages on HTTPS or localhost.',
      unavailable: 'Nothing has been changed. Check that the device has free space, and retry.',
    },
    findings: {
      format: (found: number, known: number) =>
        `The data has format ${n(found)}, and this version reads up to format ${n(known)}.`,
      tables: 'The database does not have the expected tables.',
      record: (table: string) => `A record in “${table}” cannot be read.`,
      settings: 'The settings and the lists do not belong together.',
    },
    startAfresh: 'Start afresh',
    confirmAfresh: 'Start with an empty list?',
    afreshKeeps: 'The damaged file is kept on this device.',
    saveDamaged:
      'The file that holds your lists is damaged, so changes are not saved. Everything is still here: move it before you close the app.',
    rescue: 'Move to a new file',
    rescuing: 'Moving your lists to a new file. Keep the app open.',
    rescueFailed: (cause: string) =>
      `Your lists could not be moved (${cause}). Keep the app open, check that the device has free space, and try again.`,
    saveFailed: (cause: string) =>
      `Your latest changes are not saved yet (${cause}). Keep the app open: it keeps trying.`,
    widgetFailed: (cause: string) =>
      `The widget is not up to date (${cause}). Your lists are saved, and the app keeps trying.`,
    widgetFull:
      'This browser has no room left for the widget, so it cannot show your list. Your lists and ticks are kept.',
    openApp: 'Open the app',
  },
  lost: {
    crashed: 'Something went wrong',
    crashedAdvice: 'Your list is safe.',
    cause: (cause: string) => `Cause: ${cause}`,
    noPage: 'This page does not exist.',
    home: 'Back to the list',
  },
  privacy: {
    heading: 'Privacy policy',
    summary:
      'Your names, lists and history stay on your device. The phone app shows ads from Google, and those do send data.',
    parts: [
      {
        heading: 'What you enter',
        paragraphs: [
          `${APP_NAME} has no account and no server. What you enter is stored only on your device, and the app keeps it out of cloud backups. We cannot see it, and it is never given to advertisers.`,
          'It leaves the device only when you share it yourself. Your widget and reminders show it to anyone who can see your screen.',
        ],
      },
      {
        heading: 'Ads',
        paragraphs: [
          'On a phone, Google AdMob supplies the banner and the consent form. Google receives your IP address, from which it can estimate where you are; identifiers of your device, among them its advertising ID where the system allows; which ads you saw or tapped; and technical details of the device and of how the app runs.',
          'Google and its advertising partners use this to show and measure ads, to improve their services and to prevent fraud. It is encrypted on its way, and they keep it under their own policies. We see only totals.',
          'The browser version shows no ads, and sends nothing to Google.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'Ads are personalised only if you agree. They may then draw on what you do in other companies’ apps and sites. An iPhone or iPad also asks whether to allow tracking, and without that they are never personalised.',
          'You can change your answer at any time in Settings, under Ads. Ads that are not personalised still send the data above.',
        ],
      },
      {
        heading: 'Deleting your data',
        paragraphs: [
          'Your data stays until you delete it. Uninstalling the app deletes all of it, as does clearing this site’s data in a browser. To see or delete what Google holds, use the controls that its policy describes.',
        ],
      },
      {
        heading: 'Children and questions',
        paragraphs: [
          'The app is meant for adults, and is not directed at children. For any question or request, write to the publisher at the contact given on the app’s store page.',
        ],
      },
    ],
    googlePolicy: 'How Google uses this data',
  },
  /** The reasons that iOS shows in its own prompts. */
  prompts: {
    tracking: 'This lets Google choose ads to suit you. Your names and lists are never shared.',
    savePicture: 'This saves the picture of your recap to your photos.',
  },
});
