export const pages = {
  add: { back: 'Add back', page: 'Add page' },
  addMessage: 'Its details join this card. Up to {{count}} photos count as one capture.',
  name: 'Page {{number}}',
  position: 'Page {{number}} of {{count}}',
  sharePage: 'Photo of page {{number}}',
  remove: 'Remove',
  removal: {
    button: 'Remove page',
    confirm: 'Remove',
    title: 'Remove page {{number}}?',
    message: 'Its photo and the details read from it are deleted. What you typed stays.',
  },
  review: 'Review',
  notices: {
    reading: { title: '{{page}} is being read', message: 'What you typed stays as it is.' },
    connection: {
      title: '{{page}} is waiting for a connection',
      message: "We'll add its details once you're online. What you typed stays.",
    },
    server: {
      title: '{{page}} is waiting for Inkhop',
      message: "Our server isn't answering. We'll keep trying.",
    },
    quota: {
      title: '{{page}} is waiting for a free capture',
      message: "It's saved on this phone.",
    },
    failed: { title: "{{page}} couldn't be read", message: 'The card is as you left it.' },
    noText: { title: "{{page}} couldn't be read", message: 'We found no text in it.' },
    imageMissing: { title: "{{page}} couldn't be read", message: "It's no longer on this phone." },
    undecided: { title: '{{page}} may show a card or ID', message: 'It needs your OK to be read.' },
    blocked: {
      title: '{{page}} may show a card or ID',
      message: "It isn't part of this card, and is deleted after 24 hours.",
    },
    flaggedReply: {
      title: '{{page}} may show a card or ID',
      message: 'It was uploaded, but our server kept nothing and its text is erased.',
    },
    wifiCode: { title: '{{page}} has a Wi-Fi code', message: "So it wasn't uploaded or read." },
    hardToRead: { title: '{{page}} was hard to read', message: 'Compare the card with the photo.' },
  },
} as const;
