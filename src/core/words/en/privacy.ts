export const privacy = {
  privacy: {
    heading: 'Privacy policy',
    summary:
      'Your names, lists and history stay on your device. The phone app shows ads from Google, and those do send data.',
    parts: [
      {
        heading: 'What you enter',
        paragraphs: [
          'Chores for Two has no account and no server. What you enter is stored only on your device, and the app keeps it out of cloud backups. We cannot see it, and it is never given to advertisers.',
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
};
