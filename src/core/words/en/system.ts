export const system = {
  reminders: {
    channel: 'Chore reminders',
    done: 'Done',
    snooze: 'Snooze 1 hour',
    openApp: {
      title: 'Open Chores for Two',
      body: 'A chore is due. Open the app to keep your reminders coming.',
    },
    blocked: 'Notifications are off, so reminders will not appear.',
    blockedInBrowser:
      'Notifications are off, so reminders will not appear. Allow notifications for this site under the icon in the address bar.',
    late: 'Reminders may come late, even after a chore is due, until you allow “Alarms & reminders”.',
    browserHelp: 'Allow notifications for this site under the icon in the address bar.',
    failed: (cause: string): string => `Reminders could not be set (${cause}). Trying again.`,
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
    openSettingsFor: (name: string): string => `Open settings for ${name.toLowerCase()}`,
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
};
