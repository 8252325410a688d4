import { detectSensitiveContent } from './detectSensitiveContent';

const LINE_HEIGHT = 0.015;
const CHARACTER_WIDTH = 0.01;
const RECEIPT = 'Corner Deli\nTel 202 555 0142\nTea 2.50\nSoup 6.50\nTOTAL 9.00\nVISA ****1881';
const BOARDING_PASS = 'BOARDING PASS\nSAMPLE/ADA\nFlight ZZ412\nwww.zephyr.example';
const BILL = 'Harbor Energy\nAmount due 84.20\nDue date 02/15/2027\nBilling period 12/2026';
const PAYMENT_SLIP =
  'To pay by credit card\nVISA\nMastercard\nCard number\nExpiry date __/__\nSecurity code\nCardholder name\nAuthorized signature\nPO Box 4410';

/** Prints `text` as a column whose top left corner is at `x`, `y`. */
function layOutText(text: string, x = 0, y = 0) {
  return text.split('\n').map((line, index) => ({
    text: line,
    boundingBox: {
      x,
      y: y + index * LINE_HEIGHT * 1.4,
      width: line.length * CHARACTER_WIDTH,
      height: LINE_HEIGHT,
    },
  }));
}

function detectColumns(...columns) {
  return detectSensitiveContent({ lines: columns.flat(), barcodes: [] });
}

describe.each([
  ['a receipt', RECEIPT],
  ['a boarding pass', BOARDING_PASS],
  ['a bill', BILL],
])('beside %s', (_, otherText) => {
  test.each([
    ['a card', 'certain', '4242 4242 4242 4242\n08/29'],
    ['a card that lost its spaces', 'unsure', '4012888888881881\n08/29\nVISA'],
    ['a card with a misread digit', 'unsure', '4000 1234 5678 9011\n08/29\nVISA'],
    ['a card with an unread date', 'unsure', '4000 1234 5678 9011\nADA SAMPLE\nVISA'],
    ['a card with a covered group', 'unsure', '4242 4242 4242\nVALID THRU 08/29\nVISA'],
    ['a card without a number', 'unsure', 'Harborlark Bank\nVALID THRU 08/29\nVISA Debit'],
    ['the back of a card', 'unsure', 'AUTHORIZED SIGNATURE\nNOT VALID UNLESS SIGNED'],
    ['a licence', 'unsure', 'DRIVER LICENSE\nSAMPLE, ADA\nDOB 02/15/1990\nEXP 02/15/2031'],
    ['a passport', 'certain', 'P<UTOSAMPLE<<ADA<MARIA<<<<<<<<<<<<<<<<<<<<<<'],
  ])('%s is %s', (_, expected, text) => {
    expect(detectColumns(layOutText(otherText), layOutText(text, 0.55))).toBe(expected);
  });
});

test("a card whose number is joined to a receipt's row is certain", () => {
  const text = 'Tea 2.50\nSoup 6.50 4242 4242 4242 4242\nVALID THRU 08/29\nTOTAL 9.00';

  expect(detectColumns(layOutText(text))).toBe('certain');
});

describe('a valid card number', () => {
  const NUMBER = '4012 8888 8888 1881';
  const LABELS = [
    'Tracking number',
    'Account no.',
    'Meter ID',
    'Payment reference:',
    'S/N',
    'Tel',
    'Zählernummer',
    'N° de client',
    'お客様番号',
    'AT61',
  ];

  test.each(LABELS)('after the label %j is clear', (label) => {
    expect(detectColumns(layOutText(`${label} ${NUMBER}`))).toBe('clear');
  });

  test.each(LABELS)('below the label %j is clear', (label) => {
    expect(detectColumns(layOutText(`${label}\n${NUMBER}`))).toBe('clear');
  });

  test('below its label is clear in a table that is read by rows', () => {
    const [label, number] = layOutText(`Tracking number\n${NUMBER}`);
    const [otherLabel, otherValue] = layOutText('Weight\n2 kg', 0.5);

    expect(detectColumns([label, otherLabel, number, otherValue])).toBe('clear');
  });

  test('beside its label is clear in a table that is read by columns', () => {
    const labels = layOutText('Tracking number\nWeight');

    expect(detectColumns(labels, layOutText(`${NUMBER}\n2 kg`, 0.5))).toBe('clear');
  });

  test.each([
    `Card number\n${NUMBER}`,
    `${NUMBER}\nAccount number\n12345678`,
    `Preferred Customer\n${NUMBER}\nVISA`,
    `Account number\n${NUMBER}\nVALID THRU 08/29`,
  ])('in %j is certain', (text) => {
    expect(detectColumns(layOutText(text))).toBe('certain');
  });
});

describe('a bill', () => {
  test.each([
    ['an IBAN', 'Harborlark Bank\nDirect debit\nIBAN\nAT61 4012 8888 8888 1881'],
    ['a blank payment slip', PAYMENT_SLIP],
    [
      'an account number on its payment slip',
      `Account number\n4012 8888 8888 1881\n${PAYMENT_SLIP}`,
    ],
    ['an unlabelled number on its payment slip', `8155 1001 2345 6789\n${PAYMENT_SLIP}`],
    ["a card issuer's notices", 'Report a lost or stolen card\nSee your cardholder agreement'],
  ])('with %s is clear', (_, text) => {
    expect(detectColumns(layOutText(BILL), layOutText(text, 0, 0.6))).toBe('clear');
  });

  test.each([
    ['Card number 4242 4242 4242 4242\nExpiry date 08/29', 'certain'],
    ['Card number 4242424242424242', 'unsure'],
  ])('whose payment slip is filled in with %j is %s', (text, expected) => {
    expect(detectColumns(layOutText(BILL), layOutText(text, 0, 0.6))).toBe(expected);
  });
});

test.each([
  ['a blank payment slip alone', PAYMENT_SLIP],
  [
    'a rail ticket with a birth date',
    "Votre e-billet\nNom : SAMPLE\nPrénom : ADA\nNée le 15/02/1990\nDépart 09/01/2027\nPièce d'identité obligatoire",
  ],
  [
    'a flight booking with passport details',
    'Booking ZX9Q2K\nName Ada Sample\nPassport no\nX1234567\nNationality Irish\nDate of birth 15.02.1990\nIssued 09.01.2027',
  ],
  [
    'a hotel booking that names its card',
    'Reservation confirmed\nConfirmation number\n4012888888881881\nGuaranteed by\nVisa credit card',
  ],
  [
    'a museum ticket with a long number',
    'Eintrittskarte\n4000 1234 5678 9011\nGültig bis\n09.01.2027',
  ],
])('%s is clear', (_, text) => {
  expect(detectColumns(layOutText(text))).toBe('clear');
});
