import { expenseFormSchema } from './expense';

const FORM = {
  merchant: 'Kiosk',
  date: '2027-01-09',
  category: 'food',
  note: '',
  tax: '',
  tag: '',
};

test("the amount is read in the form's currency", () => {
  const { amount } = expenseFormSchema.parse({ ...FORM, amount: '1,500', currency: 'JPY' });

  expect(amount).toBe('1500.00');
});

test("another currency's symbol is an error of the amount", () => {
  const { error } = expenseFormSchema.safeParse({ ...FORM, amount: '$12.5', currency: 'EUR' });

  expect(error.issues).toMatchObject([{ path: ['amount'], message: 'currencyMismatch' }]);
});
