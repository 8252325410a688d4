import { createCard, editCard } from '@dev/testing/createCard';
import { listShownFieldIds } from '../kinds/cardLayout';
import { changeKindLocally } from '../kinds/carryOver';
import { getCardFields } from './cardValues';
import { getDurationMinutes, getNightCount } from './eventTimes';
import { fillEmptyDate } from './pickerValue';

const stay = createCard('booking');
const journey = editCard(stay, 'bookingType', 'journey');

test('a stay counts its nights by calendar days', () => {
  expect(getNightCount(stay)).toBe(3);
});

test("a journey's duration accounts for its two time zones", () => {
  const fields = {
    start: '2027-02-14T09:01:00',
    timeZone: 'Europe/London',
    end: '2027-02-14T12:20:00',
    destinationTimeZone: 'Europe/Paris',
  };

  expect(getDurationMinutes(createCard('booking', { fields }))).toBe(139);
});

test('only a journey asks for a destination', () => {
  expect(listShownFieldIds(stay)).not.toContain('destinationName');
  expect(listShownFieldIds(journey)).toContain('destinationName');
});

test('a destination stays editable after a change to another type', () => {
  const card = editCard(editCard(journey, 'destinationName', 'Bergen'), 'bookingType', 'event');

  expect(listShownFieldIds(card)).toContain('destinationName');
});

test('the category follows an edited type', () => {
  expect(getCardFields(journey).category).toBe('travel');
});

test('a press on a missing end stores the time that its picker shows', () => {
  const card = createCard('booking', { fields: { bookingType: 'journey', end: null } });

  expect(fillEmptyDate(card, { fieldId: 'end' }, new Date()).edits).toEqual({
    end: '2027-02-14T16:00:00',
  });
});

test('a boarding pass that becomes a booking keeps its seat and reference', () => {
  const flight = createCard('boardingPass');

  const card = { ...flight, ...changeKindLocally(flight, 'booking') };

  expect(getCardFields(card)).toMatchObject({ seat: '17C', bookingReference: 'K7RM4P' });
});
