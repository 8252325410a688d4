export const settings = {
  preferences: 'Preferences',
  targetLanguage: 'Translate to',
  homeCurrency: 'Home currency',
  privacy: 'Privacy',
  crashReports: 'Crash reports',
  crashReportsDetail: 'Never includes photos or text',
  version: 'Inkhop {{version}}',
  clear: {
    label: 'Clear all data',
    title: 'Clear all data?',
    message:
      "Deletes every capture, photo, expense, note and chat, and resets your preferences. Your plan, this month's count and your install ID stay.",
    confirm: 'Clear everything',
    done: 'All data cleared.',
    failed: "Couldn't clear everything. Try again.",
  },
  photoHandling: {
    title: 'How your photos are handled',
    check: {
      title: 'Checked on this phone first',
      body: 'Inkhop looks for payment cards and IDs before anything is sent, and asks when it is unsure. The check is automatic and can miss some, so keep them out of the frame. If one turns up in the text that comes back, Inkhop tells you and erases that text. Blocked and undecided photos are deleted after 24 hours.',
    },
    upload: {
      title: 'What leaves this phone',
      body: 'A smaller copy of each photo, its text and time, and your language and currency, but never its location. Also the text you translate and the questions you type or speak. Each request has a random install ID. Wi-Fi QR codes are read here, and sent only if you change their kind.',
    },
    server: {
      title: 'What the server keeps',
      body: 'No photos, text, audio or answers. To prevent abuse it counts requests for a minute, under a scrambled ID.',
    },
    purpose: {
      title: 'Only for what you asked',
      body: 'Recognition is used only for the extraction you asked for. Your data is not sold.',
    },
    reports: {
      title: 'Crash reports',
      body: 'A report holds where in the code the app failed, the app and system versions, and your install ID. You can turn reports off in Settings.',
    },
    android: {
      title: 'On Android',
      body: "The phone's text recognizer is made by Google, and sends Google device and usage figures. It doesn't send your photos or text.",
    },
  },
} as const;
