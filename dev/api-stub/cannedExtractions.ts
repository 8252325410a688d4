import type { ActionType, Airport, CaptureKind, Extraction, ScheduleEvent } from '@/api/generated';
import { zExtraction } from '@/api/generated/zod.gen';

type CannedCard = { fields: Extraction['fields']; actions: ActionType[]; sourceLang?: string };

const EVENT_ACTIONS: ActionType[] = ['createEvent', 'createReminder', 'saveNote'];
const EMPTY_EVENT = { end: null, allDay: false, timeZone: null, location: null, notes: null };

function createSession(
  title: string,
  start: string,
  end: string | null,
  location: string,
): ScheduleEvent {
  return { title, start, end, allDay: false, location };
}

const CANNED_CARDS: Record<CaptureKind, CannedCard> = {
  businessCard: {
    actions: ['addContact', 'createReminder', 'saveNote'],
    fields: {
      name: 'Maya Lindqvist',
      company: 'Fernhill Studio',
      title: 'Creative Director',
      phones: ['+1 415-555-0142'],
      phoneDetails: [{ number: '+1 415-555-0142', label: null, extension: null }],
      emails: ['maya.lind@example.com'],
      website: 'fernhill.example.com',
      address: '18 Alder Lane, Oakland',
    },
  },
  receipt: {
    actions: ['logExpense', 'saveNote', 'translate'],
    sourceLang: 'it',
    fields: {
      merchant: 'Caffè Lumina',
      date: '2027-01-09',
      total: '23.40',
      currency: 'EUR',
      tax: '2.13',
      category: 'food',
      items: [
        { name: 'Cappuccino', amount: '7.00' },
        { name: 'Focaccia', amount: '6.50' },
        { name: 'Insalata', amount: '9.90' },
      ],
    },
  },
  bill: {
    actions: ['createReminder', 'logExpense', 'saveNote'],
    fields: {
      merchant: 'Thornbury Water',
      date: '2027-01-05',
      dueDate: '2027-01-21',
      total: '184.60',
      currency: 'GBP',
      tax: null,
      category: 'other',
      paymentReference: 'TW88412207',
      account: '5577 9911',
    },
  },
  poster: {
    actions: EVENT_ACTIONS,
    fields: {
      ...EMPTY_EVENT,
      title: 'Blue Hour Jazz',
      start: '2027-01-23T19:30:00',
      location: 'The Lantern Room, 8 Quay St',
      notes: 'Nora Vale Quartet. Free entry.',
    },
  },
  schedule: {
    actions: EVENT_ACTIONS,
    fields: {
      title: 'Harbour Design Days',
      timeZone: null,
      events: [
        createSession('Opening talk', '2027-01-21T09:30:00', '2027-01-21T10:30:00', 'Main hall'),
        createSession('Welcome dinner', '2027-01-21T18:00:00', null, 'The Boathouse'),
        createSession('Colour workshop', '2027-01-22T10:00:00', '2027-01-22T13:00:00', 'Studio 2'),
      ],
    },
  },
  chatScreenshot: {
    actions: EVENT_ACTIONS,
    fields: { ...EMPTY_EVENT, title: 'Dinner with Sofia Marin', start: '2027-01-10T19:30:00' },
  },
  boardingPass: {
    actions: EVENT_ACTIONS,
    fields: {
      ...EMPTY_EVENT,
      title: 'Flight ZT482 to Oslo',
      start: '2027-02-14T09:40:00',
      flightNumber: 'ZT482',
      origin: 'LIS',
      destination: 'OSL',
      originCity: 'Lisbon',
      destinationCity: 'Oslo',
      passenger: 'Maya Lindqvist',
      seat: '17C',
      gate: 'B12',
      bookingReference: 'K7RM4P',
      timeZone: 'Europe/Lisbon',
      boardingTime: '2027-02-14T09:10:00',
      destinationTimeZone: 'Europe/Oslo',
    },
  },
  booking: {
    actions: ['createEvent', 'logExpense', 'createReminder', 'saveNote'],
    fields: {
      ...EMPTY_EVENT,
      title: 'Hotel Nordlykt',
      start: '2027-02-14T15:00:00',
      end: '2027-02-17T11:00:00',
      location: 'Bryggestien 8, Oslo',
      bookingType: 'stay',
      destination: null,
      destinationTimeZone: null,
      bookingReference: 'NL-4471-902',
      seat: 'Double room',
      total: '4470.00',
      currency: 'NOK',
      category: 'lodging',
    },
  },
  menu: {
    actions: ['translate', 'saveNote'],
    sourceLang: 'it',
    fields: {
      title: 'Nonna Ada',
      currency: 'EUR',
      items: [
        { name: 'Vitello tonnato', description: 'capperi e limone', price: '12.00' },
        { name: 'Risotto ai funghi', description: null, price: '15.00' },
      ],
    },
  },
  sign: {
    actions: ['translate', 'saveNote'],
    sourceLang: 'es',
    fields: { title: 'Prohibido aparcar', body: 'Salida de vehículos' },
  },
  medicine: {
    actions: ['createReminder', 'saveNote'],
    fields: {
      name: 'Calmivera',
      strength: '200 mg',
      instructions: 'Take 1 tablet every 4 to 6 hours with water.',
      warnings: [],
      expiryDate: '2028-08-31',
    },
  },
  document: {
    actions: ['saveNote'],
    fields: { title: 'Your plot renewal for 2027', body: 'The garden reopens on 6 March.' },
  },
  whiteboard: {
    actions: ['saveNote'],
    fields: {
      title: 'Spring launch plan',
      body: '## This week\n\n- Finish the landing page\n- Book the photo shoot',
    },
  },
  wifi: {
    actions: ['joinWifi', 'saveNote'],
    fields: {
      ssid: 'CasaLimone_5G',
      password: 'lago-sole-48',
      security: 'WPA',
      isHidden: false,
      isWpa3: false,
      isEnterprise: false,
    },
  },
  other: {
    actions: ['saveNote', 'logExpense'],
    fields: { title: 'Linen table runner', body: null, price: '18.50', currency: 'EUR' },
  },
};

export const CANNED_AIRPORTS: Record<string, Airport> = {
  JFK: {
    name: 'John F Kennedy International Airport',
    city: 'New York',
    timeZone: 'America/New_York',
  },
  LIS: { name: 'Lisbon Portela Airport', city: 'Lisbon', timeZone: 'Europe/Lisbon' },
  OSL: { name: 'Oslo Gardermoen Airport', city: 'Oslo', timeZone: 'Europe/Oslo' },
};

export function getCannedExtraction(kind: CaptureKind): Extraction {
  const { fields, actions, sourceLang = 'en' } = CANNED_CARDS[kind];
  return zExtraction.parse({
    kind,
    fields,
    sourceLang,
    suggestedActions: actions.map((type, index) => ({ type, confidence: 0.9 / (index + 1) })),
    recognizedText: Object.values(fields)
      .filter((value) => typeof value === 'string')
      .join('\n'),
    uncertainFields: [],
    fieldRegions: {},
    alternatives: {},
    alternativeKinds: [],
    textLines: [],
    readingProblem: null,
  });
}
