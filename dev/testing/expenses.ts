import { randomUUID } from 'node:crypto';

import type { Expense } from '@/domain/expense';
import { openDatabase } from '@/storage/database';
import { saveExpense } from '@/storage/expenses';

import type { Fakes } from '../fakes/createFakeServices';

/** Stores one expense for each entry of `overrides`, laid over a lunch of 23.40 EUR. */
export async function storeExpenses({ services }: Fakes, overrides: Partial<Expense>[]) {
  const database = await openDatabase(
    await services.openSqlConnection(),
    services.crashReporter.reportError,
  );
  for (const values of overrides) {
    await saveExpense(database, {
      id: randomUUID(),
      captureId: null,
      createdAt: services.clock.getNow(),
      merchant: 'Caffè Lumina',
      date: '2027-01-09',
      amount: '23.40',
      currency: 'EUR',
      category: 'food',
      note: '',
      tax: null,
      tag: null,
      ...values,
    });
  }
}
