/** From the values on a card down to the file and the call that open the share sheet. */
import { File } from 'expo-file-system';
import { Share } from 'react-native';

import { shareCard } from '@/workflows/actions/shareCard';
import { tagCaptures } from '@/workflows/capture/tagCaptures';
import { startCard } from '@dev/testing/card';
import { getNativeModuleMock } from '@dev/testing/nativeModules';
import { sharing } from '../sharing';

const { shareAsync } = getNativeModuleMock('ExpoSharing');

async function shareNewCard(kind, fields, format) {
  const card = await startCard(kind, fields, { sharing });
  await shareCard(card.runtime, card.captureId, format);
  return card;
}

async function readSharedLines() {
  const [uri] = shareAsync.mock.lastCall;
  return (await new File(uri).text()).trimEnd().split('\r\n');
}

test('a business card is shared as a vCard', async () => {
  const fields = {
    name: 'Dr. Maya Lindqvist',
    company: 'Fern; Hill, Inc.',
    phoneDetails: [{ number: '+1 415-555-0142', label: 'mobile', extension: '7' }],
  };

  await shareNewCard('businessCard', fields, 'vCard');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/Lindqvist\.vcf$/), {
    mimeType: 'text/x-vcard',
    UTI: 'public.vcard',
  });
  expect(await readSharedLines()).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:Lindqvist;Maya;;Dr.;',
    'FN:Dr. Maya Lindqvist',
    String.raw`ORG:Fern\; Hill\, Inc.`,
    'TITLE:Creative Director',
    String.raw`TEL;TYPE=CELL:+1 415-555-0142\,7`,
    'EMAIL;TYPE=WORK:maya.lind@example.com',
    'URL:https://fernhill.example.com',
    String.raw`ADR;TYPE=WORK:;;18 Alder Lane\, Oakland;;;;`,
    'END:VCARD',
  ]);
});

test('"Met at" is the note of a vCard', async () => {
  const { runtime, captureId } = await startCard('businessCard', {}, { sharing });
  await tagCaptures(runtime, [captureId], 'Fair, hall 2');

  await shareCard(runtime, captureId, 'vCard');

  expect(await readSharedLines()).toContain(String.raw`NOTE:Met at Fair\, hall 2 (2027-01-09)`);
});

test('an event is shared as an iCalendar file', async () => {
  const fields = { timeZone: 'Europe/Berlin', notes: 'Free entry\nEND:VEVENT' };

  const { captureId } = await shareNewCard('poster', fields, 'iCalendar');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/Jazz\.ics$/), {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
  });
  expect(await readSharedLines()).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Inkhop//Inkhop//EN',
    'BEGIN:VEVENT',
    `UID:${captureId}`,
    expect.stringMatching(/^DTSTAMP:20270109T\d{6}Z$/),
    'DTSTART:20270123T183000Z',
    'DTEND:20270123T193000Z',
    'SUMMARY:Blue Hour Jazz',
    String.raw`LOCATION:The Lantern Room\, 8 Quay St`,
    String.raw`DESCRIPTION:Free entry\nEND:VEVENT`,
    'END:VEVENT',
    'END:VCALENDAR',
  ]);
});

test.each([
  [
    'without a zone keeps its printed time',
    {},
    ['DTSTART:20270123T193000', 'DTEND:20270123T203000'],
  ],
  [
    'of whole days ends after its last day',
    { allDay: true, end: '2027-01-31T00:00:00' },
    ['DTSTART;VALUE=DATE:20270123', 'DTEND;VALUE=DATE:20270201'],
  ],
])('a shared event %s', async (_description, fields, expectedLines) => {
  await shareNewCard('poster', fields, 'iCalendar');

  expect(await readSharedLines()).toEqual(expect.arrayContaining(expectedLines));
});

test('any other card is shared as plain text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareNewCard('other', {}, 'text');

  expect(Share.share).toHaveBeenCalledWith(
    {
      title: 'Linen table runner',
      message: 'Linen table runner\n\n• Price: 18.50\n• Currency: EUR',
    },
    { subject: 'Linen table runner' },
  );
});

test('the photo is shared as the stored JPEG', async () => {
  const { services, readCard } = await shareNewCard('receipt', {}, 'photo');

  const photoUri = services.fileStore.getUri((await readCard()).imagePath);
  expect(shareAsync).toHaveBeenLastCalledWith(photoUri, {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});
