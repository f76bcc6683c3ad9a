export const faults = {
  storage: {
    headings: {
      elsewhere: 'The app is open elsewhere',
      newer: 'Your list needs a newer version',
      damaged: 'Your list is damaged',
      unavailable: 'Your list could not be opened',
    },
    advice: {
      elsewhere: 'It is open in another tab or window. Close that one to carry on here.',
      newer: 'It was saved by a newer version of this app. Update the app to open it.',
      damaged: 'The file on this device cannot be read. It has been left as it is.',
      unavailable: 'Nothing has been changed. Check that the device has free space, and retry.',
    },
    newerFormat: (found: number, known: number): string =>
      `The data has format ${found}, and this version reads up to format ${known}.`,
    needsHttps: 'A browser stores data only for pages on HTTPS or localhost.',
    startAfresh: 'Start afresh',
    confirmAfresh: 'Start with an empty list?',
    afreshKeeps: 'The damaged file is kept on this device, under another name.',
    saveDamaged:
      'The file on this device is damaged, so changes are not saved. Share your lists as text to keep a copy, then start afresh and paste them in.',
    saveFailed: (cause: string): string =>
      `Your latest changes are not saved yet (${cause}). Keep the app open: it keeps trying.`,
  },
  lost: {
    crashed: 'Something went wrong',
    crashedAdvice: 'Your list is safe.',
    cause: (cause: string): string => `Cause: ${cause}`,
    noPage: 'This page does not exist.',
    home: 'Back to the list',
  },
};
