import { zCaptureKind } from '@/api/generated/zod.gen';
import { getCannedExtraction } from '@dev/api-stub/cannedExtractions';
import { getCardFields } from './cardValues';

const EVENING_EVENT = {
  kind: 'poster',
  fields: { start: '2027-03-13T21:00:00', end: '2027-03-14T04:00:00', allDay: false },
};

test.each(zCaptureKind.options)(
  'the descriptors of %s cover exactly the fields of the API',
  (kind) => {
    const { fields } = getCannedExtraction(kind);

    expect(getCardFields({ kind, fields, edits: {} })).toEqual(fields);
  },
);

test('a printed end keeps its distance from an edited start, across a daylight-saving change', () => {
  const { end } = getCardFields({ ...EVENING_EVENT, edits: { start: '2027-03-20T22:00:00' } });

  expect(end).toBe('2027-03-21T05:00:00');
});

test('an edited end stays when the start is edited', () => {
  const edits = { start: '2027-03-13T22:00:00', end: '2027-03-13T23:30:00' };

  expect(getCardFields({ ...EVENING_EVENT, edits }).end).toBe('2027-03-13T23:30:00');
});

test('an all-day event may end at an earlier time of its first day', () => {
  const edits = { allDay: true, end: '2027-03-13T00:00:00' };

  expect(getCardFields({ ...EVENING_EVENT, edits }).end).toBe('2027-03-13T00:00:00');
});
