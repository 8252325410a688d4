import { storeExpenses } from '@dev/testing/expenses';
import { startRuntime } from '@dev/testing/runtime';
import { listExpensePage } from './expenses';

async function createDatabase(expenses) {
  const context = await startRuntime();
  await storeExpenses(context, expenses);
  return context.runtime.database;
}

test('expenses are listed by date, and the last one logged leads its day', async () => {
  const database = await createDatabase([
    { merchant: 'Breakfast', date: '2027-01-09' },
    { merchant: 'Dinner', date: '2027-01-09' },
    { merchant: 'Hotel', date: '2027-01-02' },
  ]);

  const { rows } = await listExpensePage(database, '2027-01', 0);

  expect(rows.map(({ merchant }) => merchant)).toEqual(['Dinner', 'Breakfast', 'Hotel']);
});

test('the second page continues where the first one ends', async () => {
  const database = await createDatabase(
    Array.from({ length: 41 }, (_, index) => ({ merchant: `Shop ${index}` })),
  );

  const firstPage = await listExpensePage(database, '2027-01', 0);

  expect(await listExpensePage(database, '2027-01', firstPage.nextCursor)).toMatchObject({
    rows: [{ merchant: 'Shop 0' }],
    nextCursor: null,
  });
});

test('a page holds only the expenses of its month', async () => {
  const dates = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'];
  const database = await createDatabase(dates.map((date) => ({ date })));

  const { rows } = await listExpensePage(database, '2026-12', 0);

  expect(rows.map(({ date }) => date)).toEqual(['2026-12-31', '2026-12-01']);
});
