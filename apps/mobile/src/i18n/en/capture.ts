export const capture = {
  hint: 'Point at a receipt, poster or menu',
  offlineHint: "Offline. We'll read it later.",
  checking: 'Checking on this phone',
  importing: 'Importing {{position}} of {{total}}',
  takePhoto: 'Take photo',
  import: 'Import',
  translateLive: 'Translate live',
  turnTorchOn: 'Turn torch on',
  turnTorchOff: 'Turn torch off',
  photoFailed: "Couldn't save that photo. Check your free storage and try again.",
  importFailed_one: "Couldn't import 1 photo. Try a screenshot of it.",
  importFailed_other: "Couldn't import {{count}} photos. Try screenshots of them.",
  outcomes: {
    blocked: 'Your last photo looks like a payment card or ID. See History.',
    needsConsent: 'Your last photo needs your OK in History.',
    needsQuota: 'Your last photo is waiting for a free capture in History.',
  },
  share: {
    unsupported_one: 'Inkhop reads only images. 1 shared item was left out.',
    unsupported_other: 'Inkhop reads only images. {{count}} shared items were left out.',
    failed: "Couldn't open what you shared. Save it to your photos, then use Import.",
  },
  camera: {
    undetermined: {
      title: 'Snap it. Use it.',
      message: 'Turn cards, receipts and posters into contacts, expenses and events.',
      action: 'Turn on camera',
    },
    denied: {
      title: 'Camera access is off',
      message: "Turn it on to capture what's in front of you, or import a photo you already have.",
      action: 'Open settings',
    },
    failed: {
      title: "The camera didn't start",
      message: 'Another app may be using it. You can still import a photo.',
      action: 'Retry',
    },
  },
  sensitive: {
    blocked: {
      title: 'Looks like a payment card or ID. Not uploaded.',
      message: 'It stays on this phone and is deleted after 24 hours.',
    },
    blockedAfterUpload: {
      title: 'Looks like a payment card or ID. It was uploaded.',
      message:
        "The check on this phone missed it. Our server kept nothing, its text is erased, and it didn't use a capture. The photo is deleted from this phone after 24 hours.",
    },
    unsure: {
      title: 'This may contain a card or ID. Upload anyway?',
      message: "It hasn't left this phone.",
      confirm: 'Upload',
    },
    unsureAfterUpload: {
      title: 'This may contain a card or ID. It was uploaded.',
      message:
        "The check on this phone missed it. Our server kept nothing, its text is erased, and it didn't use a capture.",
      confirm: 'Upload again',
    },
    blockedKindChange:
      "Looks like a payment card or ID. It was uploaded, but our server kept nothing. The photo and its text are deleted, and this didn't use a capture.",
    discard: 'Discard',
    tapToShow: 'Tap to show',
    showPhoto: 'Show photo',
    hidePhoto: 'Hide photo',
  },
} as const;
