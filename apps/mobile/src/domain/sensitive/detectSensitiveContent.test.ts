import { detectSensitiveContent } from './detectSensitiveContent';

const BOUNDING_BOX = { x: 0, y: 0, width: 1, height: 0.05 };
const WIFI_QR = 'WIFI:T:WPA;S:Attic;P:maple-4471;;';

function detectText(text: string, barcodes: string[] = []) {
  const lines = text.split('\n').map((line) => ({ text: line, boundingBox: BOUNDING_BOX }));
  return detectSensitiveContent({ lines, barcodes });
}

describe('payment cards', () => {
  test.each([
    ['a number with an expiry date', '4242 4242 4242 4242\nVALID THRU 08/29'],
    ['a number alone', '5555 5555 5555 4444'],
    ['a number on four lines', '4242\n4242\n4242\n4242'],
    ['a number in 4-6-5 groups', '3782 822463 10005'],
    ['a number in full-width digits', '４２４２　４２４２　４２４２　４２４２'],
    ['a number with wide gaps', ' 4242   4242  4242   4242 '],
    ['a card that lost its spaces', 'HarborlarkBank\n4012888888881881\nVALIDTHRU08/29'],
    ['an upside-down card, read from its last line', 'ADA SAMPLE\n1881\n8888\n8888\n4012'],
    ['a card with overlapping fragments', 'DEBIT\n242424242\n4242\n4242\n08/29\nVALID THRU'],
    ['a card on top of a receipt', 'Tea 2.50\nTOTAL 2.50\n4242 4242 4242 4242\n08/29'],
    ['a number after an unrelated label', 'Can you order with 4242 4242 4242 4242'],
    ['a number typed in a chat', 'Use my card, it is 4242-4242-4242-4242\nThanks!'],
    [
      'the back of a card',
      'www.harborlark.example\nAUTHORISED SIGNATURE - NOT VALID UNLESS SIGNED\n4242 123\nThis card is issued by Harborlark Bank pursuant to a licence from Visa.',
    ],
  ])('%s is certain', (_, text) => {
    expect(detectText(text)).toBe('certain');
  });

  test.each([
    ['a Luhn failure with an expiry date', '4000 1234 5678 9011\n08/29'],
    ['a Luhn failure with a network', '4000 1234 5678 9011\nVISA'],
    ['misread digits with an expiry date', '4000 1234 5L78 OOOO\n08/29'],
    ['misread digits with a network', '5412 OOOO 5L78 9011\nmastercard'],
    ['a number with a covered group', '4242 4242 4242\n08/29\nADA SAMPLE'],
    ['a front with an unread number', 'VALID THRU 08/29\nADA SAMPLE'],
    ['a valid number without groups', '4012888888881881'],
    ['a front without a number', 'Harborlark\nADA SAMPLE\nVISA\nDebit'],
    ['a signature panel', 'AUTHORIZED SIGNATURE\n123\nNOT VALID UNLESS SIGNED'],
    [
      'a debit card with an IBAN',
      'Stadtbank\nDE89 3704 0044 0532 0130 00\nKarten-Nr. 1234567890\nGültig bis 12/29',
    ],
  ])('%s is unsure', (_, text) => {
    expect(detectText(text)).toBe('unsure');
  });

  test('a card beside a Wi-Fi QR code is certain', () => {
    const text = 'Guest Wi-Fi\nPassword maple-4471\n4242 4242 4242 4242\nVISA';

    expect(detectText(text, [WIFI_QR])).toBe('certain');
  });

  test('a card after 999 lines of 500 characters is certain', () => {
    const page = `${'lorem 123 '.repeat(50)}\n`.repeat(999);

    expect(detectText(`${page}4242 4242 4242 4242 VALID THRU 08/29`)).toBe('certain');
  });
});

describe('machine-readable zones', () => {
  test.each([
    ['some fillers read as letters', 'P<UTOSAMPLEK<ADA<<K<<<C<<<<<S<<<<<<<<K<<<<<<'],
    ['all padding read as letters', 'P<UTOSAMPLE<<ADAKKKKKKKKKKCKKKKKKKKKKKKKKKKK'],
    ['fillers read as guillemets', 'P<UTO SAMPLE«ADA«««««««« ««««««'],
    ['0 read as O in the document number', 'X12345673OUTO9002155F3106305<<<<<<<<<<<<<<06'],
    ['0 read as O in the dates', 'X123456730UTO9OO2155F31O63O5<<<<<<<<<<<<<<06'],
    ['its padding cut off', 'P<UTOSAMPLE<<ADA<MARIA'],
    ['no fillers', 'X123456730UTO9002155F3106305'],
    ['two damaged lines', 'IDUTO123456789<<<<<<<<<<<<\nSAMPLE<<ADA<MARIA<<<<<<<<<<'],
  ])('a zone with %s is certain', (_, text) => {
    expect(detectText(text)).toBe('certain');
  });

  test.each([
    ['read as K', 'PKUTOSAMPLE<<ADA<MARIA<<<<<<<<<<<<<<<<<<<<<<'],
    ['read as a bracket', 'P(UTOSAMPLE<<ADA<MARIA<<<<<<<<<<<<<<<<<<<<<<'],
    ['read as a space', 'P UTOSAMPLE<<ADA<MARIA<<<<<<<<<<<<<<<<<<<<<<'],
    ['and its padding read as letters', 'PCUTOSAMPLE<KADAKLCCLLLCLLLLLLLLLLLLLLLLL'],
  ])("a passport's name line with its first filler %s is certain", (_, text) => {
    expect(detectText(text)).toBe('certain');
  });

  test.each(['D1UTO21BB123456360630SAMPLE<<7', 'DTUTO21BB123456360630SAMPLE<<7'])(
    'the licence zone %s is certain',
    (text) => {
      expect(detectText(text)).toBe('certain');
    },
  );

  test.each([
    ['a licence zone with a misread digit', 'D1UTO21BB128456360630SAMPLE<<7'],
    ['a cropped name line with a misread first filler', 'PKUTOSAMPLE<<ADA<MARIA'],
    ['a name line with only its padding intact', 'PKUTOSAMPLEKKADA<<<<<<<<<<<<<<<<<<<<<<<<<<<<'],
    ['a name line', 'SAMPLE<<ADA<MARIA<<<<<<<<<<<<<'],
    ['a truncated data line', 'X1234567<3UTO9002155F310'],
    ['a line with wrong check digits', '9002151F3106301UTO<<<<<<<<<<<6'],
  ])('%s alone is unsure', (_, text) => {
    expect(detectText(text)).toBe('unsure');
  });
});

describe('identity documents without a machine-readable zone', () => {
  test.each([
    ['a US licence', 'DRIVER LICENSE\nSAMPLE, ADA\nDOB 02/15/1990\nEXP 02/15/2031\nSEX F'],
    ['a misread US licence', 'DR1VERLICENSF\nSAMPLEADA\nD0B02/15/1990\nEXP02/15/2031'],
    [
      'a British licence',
      'DRIVING LICENCE\n1. SAMPLE\n2. ADA\n3. 15.02.1990\n4a. 01.07.2021 4c. DVLA\n4b. 30.06.2031',
    ],
    [
      'a German licence without accents',
      'FUHRERSCHEIN BUNDESREPUBLIK DEUTSCHLAND\n1. Sample\n3. 15.02.90\n4a. 01.07.21\n4b. 30.06.36',
    ],
    [
      'a Japanese licence',
      '氏名 見本 花子\n平成2年2月15日生\n住所 東京都\n交付 令和03年\n運転免許証\n第123456789000号',
    ],
    ['a French ID', "CARTE NATIONALE D'IDENTITÉ\nNom: SAMPLE\nSexe: F\nNé(e) le: 15.02.1990"],
    ['a Polish ID', 'RZECZPOSPOLITA POLSKA\nDOWOD OSOBISTY\nDATA URODZENIA\n15.02.1990'],
    ['a Chinese ID', '姓名 李样本\n性别 女\n出生 1990年2月15日\n公民身份号码 11010119900215002X'],
    ['an Indian tax card', 'INCOME TAX DEPARTMENT\nPermanent Account Number\nABCPS1234K'],
    ['a Russian passport', 'ПАСПОРТ\nФамилия ОБРАЗЦОВА\nПол ЖЕН\nДата рождения 15.02.1990'],
    ['a residence permit', 'RESIDENCE\nPERMIT\nName\nNationality UTO\nDate of birth 15 02 1990'],
    [
      'a health card',
      'EUROPEAN HEALTH INSURANCE CARD\nName\nDate of birth 15/02/1990\nExpiry date 30/06/2031',
    ],
  ])('%s is certain', (_, text) => {
    expect(detectText(text)).toBe('certain');
  });

  test.each([
    [
      'a membership card',
      'Library card\nName\nAda Sample\nMember number\n2048 7731\nDate of birth\n17 May 1991',
    ],
    ['a licence with an unread title', '1. SAMPLE\n3. 15.02.1990\n4a. 01.07.2021\n4b. 30.06.2031'],
    ['a licence with half its title', 'LICENSE\nSAMPLE, ADA\nDOB 02/15/90'],
    ['a social security card', 'SOCIAL SECURITY\n000-12-3456\nADA SAMPLE'],
    ['a French health card', 'carte vitale\nADA SAMPLE\n2 90 02 75 123 456 78'],
    ['an Aadhaar card', 'Government of India\nAda Sample\nDOB: 15/02/1990\nFemale\n9999 1234 5678'],
    ['a Malaysian ID with an unread title', '900215-14-5678\nADA BINTI SAMPLE\nWARGANEGARA'],
    [
      'a form with personal details',
      'Name: Ada Sample\nDate of birth: 15.02.1990\nSex: F\nNationality: Irish\nSignature 09.01.2027',
    ],
  ])('%s is unsure', (_, text) => {
    expect(detectText(text)).toBe('unsure');
  });
});

describe('barcodes', () => {
  test.each([
    [
      'an AAMVA payload',
      '@\n\u001e\rANSI 636000090002DL00410278ZV03190008DLDAQT64235789\nDCSSAMPLE',
    ],
    ['an AAMVA payload with the older header', '@\n\u001c\rAAMVA6360000101DL00290100'],
    ['an AAMVA payload without its header', 'DAQT64235789\nDCSSAMPLE\nDBB02151990'],
    ['an Aadhaar payload', '<?xml version="1.0"?><PrintLetterBarcodeData uid="999912345678"/>'],
  ])('%s is certain', (_, payload) => {
    expect(detectSensitiveContent({ lines: [], barcodes: [payload] })).toBe('certain');
  });

  test.each([
    WIFI_QR,
    'M1SAMPLE/ADA          EZX9Q2K LISOSLZZ 0412 002Y014C0031 100',
    'https://standards.example/ANSI12345678',
    '4001234520025',
  ])('the payload %j is clear', (payload) => {
    expect(detectSensitiveContent({ lines: [], barcodes: [payload] })).toBe('clear');
  });
});

describe('other subjects', () => {
  test('a photo without text or barcodes is clear', () => {
    expect(detectSensitiveContent({ lines: [], barcodes: [] })).toBe('clear');
  });

  test.each(['Ref 1799501234567', 'IMEI 351234567890124', '4001234520025 Tea 2,49'])(
    '%j passes the Luhn check and is clear',
    (text) => {
      expect(detectText(text)).toBe('clear');
    },
  );

  test.each([
    ['a receipt with a masked number', 'Tea 2.50\nTOTAL 2.50\nVISA ****4242'],
    [
      'a card terminal slip',
      'Harborlark Bank\nVISA DEBIT\nCard no XXXX XXXX XXXX 4242\nValid thru 08/29\n400012345678901\nAUTHORIZED SIGNATURE',
    ],
    ['an invoice with an IBAN', 'Harborlark Bank\nDE89 4242 4242 4242 4242 00'],
    ['a poster that mentions passports', 'Harbour cruise\n14 May 2027\nBring your passport'],
    [
      'a poster with a card offer',
      'Jazz night 08/29\nPresale for Visa credit cardholders\nHarborlark Bank Arena\nTickets at the door',
    ],
    [
      'an age notice',
      'You must show a passport or driving licence with your date of birth\nBorn after 09.01.2009?',
    ],
    ['a sign with card logos', 'VISA\nMastercard\nAmerican Express\nCredit and debit\nDrive thru'],
    ['a sign at passport control', 'PASSPORT CONTROL\nAll passports\nGates 101-120'],
    ['a sign with arrows', 'Gates A <<< Baggage claim\nTerminal 2 <<< Car rental'],
    ['a sign with a double arrow', 'Platforms << Ticket office'],
    ['a menu that mentions cards', 'Soup 6.50\nSalad 8.00\nPasta 12.50\nVisa debit welcome'],
    ['a menu with a column of prices', 'Sushi\nTempura\nUnagi\nSoba\n4200\n1800\n3500\n1900'],
    ['a whiteboard with years', 'Roadmap\n2027 2028 2029 2030'],
    ['a blank form', 'Name\nDate of birth\nNationality\nAddress\nSignature'],
    [
      'a boarding pass',
      'BOARDING PASS\nName SAMPLE/ADA\nFlight ZZ412\nPassport no X1234567\nETKT 2201234567890',
    ],
    [
      "a banker's business card",
      'Ada Sample\nHead of Visa Credit Cards\nHarborlark Bank\n(202) 555-0142',
    ],
    [
      "an official's business card",
      'Republic of Utopia\nPassport Office\nAda Sample\nTel 2025550142\nada@utopia.example',
    ],
    ["a French banker's business card", 'Ada Sample\nVisa Crédit\nBanque du Port\n01 99 00 12 34'],
    ["a driving school's poster", 'Führerschein ab 17\n030 23125042'],
    ['a router sticker', 'SSID Attic\nWPA key 4242 4242 4242 4242\nS/N\n4012888888881881'],
    ['a pharmacy label', 'Name: Ada Sample\nDOB 02/15/1990\nTake one tablet daily\nExp 06/30/2028'],
    ['a product label', 'Discover Platinum\n4001234520025'],
  ])('%s is clear', (_, text) => {
    expect(detectText(text)).toBe('clear');
  });

  test('a receipt whose survey code is a valid card number is unsure', () => {
    const text = 'TOTAL 2.50\nVISA CREDIT ****1881\nSurvey code\n4242 4242 4242 4242';

    expect(detectText(text)).toBe('unsure');
  });
});
