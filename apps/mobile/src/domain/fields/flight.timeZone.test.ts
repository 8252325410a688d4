import { CANNED_AIRPORTS } from '@dev/api-stub/cannedExtractions';
import { createCard, editCard } from '@dev/testing/createCard';
import { getCardFields, parseValue } from './cardValues';
import { addAirports, confirmValue, isValueUncertain } from './editing';
import { getAssumedEnd } from './eventTimes';
import { listUnresolvedAirportCodes } from './flight';

const TIME_ZONE_PATH = { fieldId: 'timeZone' };
const flight = createCard('boardingPass');

function resolveAirports(card) {
  return { ...card, ...addAirports(card, CANNED_AIRPORTS) };
}

test('the zone, the title and the location follow an edited origin', () => {
  const card = resolveAirports(editCard(flight, 'origin', 'jfk'));

  expect(getCardFields(card)).toMatchObject({
    timeZone: 'America/New_York',
    title: 'ZT482 New York → Oslo',
    location: 'John F Kennedy International Airport (JFK)',
  });
});

test('the arrival zone follows an edited destination', () => {
  const card = resolveAirports(editCard(flight, 'destination', 'JFK'));

  expect(getCardFields(card).destinationTimeZone).toBe('America/New_York');
});

test('an edited origin replaces a zone that was picked before', () => {
  const card = editCard(editCard(flight, 'timeZone', 'Europe/Madrid'), 'origin', 'JFK');

  expect(getCardFields(resolveAirports(card)).timeZone).toBe('America/New_York');
});

test('a typed title does not follow the airport', () => {
  const card = editCard(editCard(flight, 'title', 'Home'), 'origin', 'JFK');

  expect(getCardFields(resolveAirports(card)).title).toBe('Home');
});

test('the zone of an airport that has not been looked up is empty and flagged', () => {
  const card = editCard({ ...flight, ...confirmValue(flight, TIME_ZONE_PATH) }, 'origin', 'JFK');

  expect(getCardFields(card).timeZone).toBeNull();
  expect(isValueUncertain(card, TIME_ZONE_PATH)).toBe(true);
});

test('an unedited route is not looked up', () => {
  expect(listUnresolvedAirportCodes(editCard(flight, 'origin', 'lis'))).toEqual([]);
});

test.each([
  ['boardingPass', true],
  ['poster', false],
])('whether a %s without a zone is flagged: %s', (kind, expectedFlag) => {
  const card = createCard(kind, { fields: { timeZone: null } });

  expect(isValueUncertain(card, TIME_ZONE_PATH)).toBe(expectedFlag);
});

test.each([
  ['2027-02-14T09:30:00', 'America/New_York', undefined],
  ['2027-02-14T10:30:00', 'Europe/Oslo', 'endBeforeStart'],
])('after 09:40 in Lisbon, an arrival at %s in %s has the error %s', (end, zone, expectedError) => {
  const card = createCard('boardingPass', { fields: { end, destinationTimeZone: zone } });

  expect(parseValue(card, { fieldId: 'end' }).error).toBe(expectedError);
});

test("an assumed arrival is in the destination's time", () => {
  expect(getAssumedEnd(flight)).toBe('2027-02-14T11:40:00');
});

test('boarding moves to the day of an edited departure', () => {
  const card = editCard(flight, 'start', '2027-02-16T09:45:00');

  expect(getCardFields(card).boardingTime).toBe('2027-02-16T09:10:00');
});

test('an abbreviation that release 1.0.0 stored is not taken for a zone', () => {
  const card = editCard(flight, 'timeZone', 'BST');

  expect(parseValue(card, TIME_ZONE_PATH).error).toBe('invalidTimeZone');
});
