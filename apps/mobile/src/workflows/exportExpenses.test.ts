import { storeExpenses } from '@dev/testing/expenses';
import { startRuntime } from '@dev/testing/runtime';
import { exportExpenses } from './exportExpenses';

async function exportJanuary(...expenses) {
  const context = await startRuntime();
  await storeExpenses(context, expenses);
  await exportExpenses(context.runtime, '2027-01');
  const [file] = context.device.getState().sharedItems;
  return { file, records: file.content.split('\r\n').slice(1) };
}

test('the file has a byte order mark, a header and the accents as they are', async () => {
  const { file } = await exportJanuary({ note: '昼食' });

  expect(file).toEqual({
    name: 'inkhop-expenses-2027-01.csv',
    content:
      '\uFEFFDate,Merchant,Amount,Currency,Category,Note\r\n2027-01-09,Caffè Lumina,23.40,EUR,Food,昼食',
  });
});

test("the file holds only the month's expenses, oldest first", async () => {
  const dates = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'];

  const { records } = await exportJanuary(...dates.map((date) => ({ date })));

  expect(records.map((record) => record.split(',')[0])).toEqual(['2027-01-01', '2027-01-31']);
});

test.each(['=1+1', '+1 Bakery', '-2', '@home', '＝1+1', '=1+1\nsecond line'])(
  'a merchant named %j stays text',
  async (merchant) => {
    const { records } = await exportJanuary({ merchant });

    expect(records).toEqual([`2027-01-09,"'${merchant}",23.40,EUR,Food,`]);
  },
);

test.each([
  ['Salt, "Pepper"', '"Salt, ""Pepper"""'],
  ['Tea;=1+1', '"Tea;=1+1"'],
])('a merchant named %j stays in one cell', async (merchant, expectedCell) => {
  const { records } = await exportJanuary({ merchant });

  expect(records).toEqual([`2027-01-09,${expectedCell},23.40,EUR,Food,`]);
});
