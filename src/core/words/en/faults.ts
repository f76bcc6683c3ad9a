export const faults = {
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
      format: (found: number, known: number): string =>
        `The data has format ${found}, and this version reads up to format ${known}.`,
      tables: 'The database does not have the expected tables.',
      record: (table: string): string => `A record in “${table}” cannot be read.`,
      settings: 'The settings and the lists do not belong together.',
    },
    startAfresh: 'Start afresh',
    confirmAfresh: 'Start with an empty list?',
    afreshKeeps: 'The damaged file is kept on this device.',
    saveDamaged:
      'The file that holds your lists is damaged, so changes are not saved. Everything is still here: move it before you close the app.',
    rescue: 'Move to a new file',
    rescuing: 'Moving your lists to a new file. Keep the app open.',
    rescueFailed: (cause: string): string =>
      `Your lists could not be moved (${cause}). Keep the app open, check that the device has free space, and try again.`,
    saveFailed: (cause: string): string =>
      `Your latest changes are not saved yet (${cause}). Keep the app open: it keeps trying.`,
    widgetFailed: (cause: string): string =>
      `The widget is not up to date (${cause}). Your lists are saved, and the app keeps trying.`,
    widgetFull:
      'This browser has no room left for the widget, so it cannot show your list. Your lists and ticks are kept.',
    openApp: 'Open the app',
  },
  lost: {
    crashed: 'Something went wrong',
    crashedAdvice: 'Your list is safe.',
    cause: (cause: string): string => `Cause: ${cause}`,
    noPage: 'This page does not exist.',
    home: 'Back to the list',
  },
};
