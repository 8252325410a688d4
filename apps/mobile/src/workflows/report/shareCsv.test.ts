import { storeExpenses } from '@dev/testing/expenses';
import { loadJanuaryReport } from '@dev/testing/report';
import { startRuntime } from '@dev/testing/runtime';
import { shareCsv } from './shareCsv';

async function shareJanuary(context, { locale = {}, includesNotes = true, tag = null } = {}) {
  const services = { ...context.services, locale: { ...context.services.locale, ...locale } };
  const report = await loadJanuaryReport(context, tag);
  await shareCsv(services, report, { includesPhotos: true, includesNotes });
  const [file] = context.device.getState().sharedItems;
  return { file, records: file.content.split('\r\n').slice(1) };
}

async function shareExpenses(expenses, options?) {
  const context = await startRuntime();
  await storeExpenses(context, expenses);
  return shareJanuary(context, options);
}

test('the file has a byte order mark, a header and the accents as they are', async () => {
  const { file } = await shareExpenses([{ note: '昼食', tax: '2.13', tag: 'Como trip' }]);

  expect(file).toEqual({
    name: 'inkhop-expenses-2027-01.csv',
    content:
      '\uFEFFDate,Merchant,Amount,Currency,Category,Note,Tax,Tag,Receipt\r\n' +
      '2027-01-09,Caffè Lumina,23.40,EUR,Food,昼食,2.13,Como trip,',
  });
});

test("the file holds only the period's expenses, oldest first", async () => {
  const dates = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'];

  const { records } = await shareExpenses(dates.map((date) => ({ date })));

  expect(records.map((record) => record.split(',')[0])).toEqual(['2027-01-01', '2027-01-31']);
});

test('a tag selects its expenses and names the file', async () => {
  const tag = 'Como / Lugano';

  const { file, records } = await shareExpenses([{ tag }, { tag: 'Studio' }, {}], { tag });

  expect(file.name).toBe('inkhop-expenses-2027-01-como-lugano.csv');
  expect(records).toEqual(['2027-01-09,Caffè Lumina,23.40,EUR,Food,,,Como / Lugano,']);
});

test("a receipt has its row's number", async () => {
  const context = await startRuntime();
  const { id: captureId } = await context.processPhoto();
  await storeExpenses(context, [{}, { captureId }]);

  const { records } = await shareJanuary(context);

  expect(records.map((record) => record.split(',').at(-1))).toEqual(['', '2']);
});

test('notes are left out unless they are included', async () => {
  const { records } = await shareExpenses([{ note: 'Private' }], { includesNotes: false });

  expect(records).toEqual(['2027-01-09,Caffè Lumina,23.40,EUR,Food,,,,']);
});

test.each([
  ['DE', ',', '2027-01-09;Caffè Lumina;"1204,50";EUR;Food;;"2,13";;'],
  ['CH', '.', '2027-01-09;Caffè Lumina;1204.50;EUR;Food;;2.13;;'],
])('the separators are those of %s', async (regionCode, decimalSeparator, expectedRecord) => {
  const locale = { regionCode, decimalSeparator };

  const { records } = await shareExpenses([{ amount: '1204.50', tax: '2.13' }], { locale });

  expect(records).toEqual([expectedRecord]);
});

test.each(['=1+1', '+1 Bakery', '-2', '@home', '＝1+1', '=1+1\nsecond line'])(
  'a merchant, note and tag of %j stay text',
  async (text) => {
    const { records } = await shareExpenses([{ merchant: text, note: text, tag: text }]);

    expect(records).toEqual([`2027-01-09,"'${text}",23.40,EUR,Food,"'${text}",,"'${text}",`]);
  },
);

test.each([
  ['Salt, "Pepper"', '"Salt, ""Pepper"""'],
  ['Tea;=1+1', '"Tea;=1+1"'],
])('a merchant named %j stays in one cell', async (merchant, expectedCell) => {
  const { records } = await shareExpenses([{ merchant }]);

  expect(records).toEqual([`2027-01-09,${expectedCell},23.40,EUR,Food,,,,`]);
});
