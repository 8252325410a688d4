export const pending = {
  enterDetails: 'Enter details',
  keepCapturing: 'Keep capturing',
  readNow: 'Read it now',
  progress: {
    title: 'Reading your photo',
    checking: 'Checking on this phone',
    checked: 'Checked on this phone',
    queued: 'Waiting its turn',
    sending: 'Sending photo',
    sent: 'Photo sent',
    extracting: 'Finding the details',
  },
  connection: {
    title: 'Waiting for connection',
    message: "Your photo is saved. We'll read it as soon as you're back online.",
  },
  unreachable: {
    title: "Can't reach Inkhop",
    message: "Our server isn't answering. Your photo is saved, and we'll keep trying.",
  },
  busy: {
    title: 'Inkhop is busy',
    message: "Our server asked us to wait. Your photo is saved, and we'll try again.",
  },
  quota: {
    title: 'Waiting for a free capture',
    message: "You've used this month's free captures. Your photo is saved on this phone.",
    availableMessage: 'You have free captures again. Reading this photo uses one.',
  },
  cancelled: { title: 'Reading stopped', message: 'Your photo is saved on this phone.' },
  failure: {
    title: "Couldn't read this photo.",
    corruptTitle: "Couldn't open this capture.",
    unreadable: 'Try again, or type the details yourself.',
    noText: 'We found no text in it. Move closer and try again.',
    timeout: 'It took too long. Try again.',
    serverBusy: 'Inkhop is busy. Try again in a moment.',
    imageMissing: 'Take the photo again, or type the details yourself.',
    corrupt: 'Its saved details are damaged. Retry reads the photo again.',
  },
} as const;
