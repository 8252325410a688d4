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
    { merchant: 'Hotel', date: '2026-12-30' },
  ]);

  const { rows } = await listExpensePage(database, 0);

  expect(rows.map(({ merchant }) => merchant)).toEqual(['Dinner', 'Breakfast', 'Hotel']);
});

test('the second page continues where the first one ends', async () => {
  const database = await createDatabase(
    Array.from({ length: 41 }, (_, index) => ({ merchant: `Shop ${index}` })),
  );

  const firstPage = await listExpensePage(database, 0);

  expect(await listExpensePage(database, firstPage.nextCursor)).toMatchObject({
    rows: [{ merchant: 'Shop 0' }],
    nextCursor: null,
  });
});
