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

test.each([
  [' ', null],
  ['0', '0.00'],
  ['2,13', '2.13'],
])('the tax %j is stored as %j', (tax, expectedTax) => {
  const details = expenseFormSchema.parse({ ...FORM, amount: '23.40', currency: 'EUR', tax });

  expect(details.tax).toBe(expectedTax);
});

test('a tax above the amount is an error of the tax', () => {
  const { error } = expenseFormSchema.safeParse({
    ...FORM,
    amount: '7.80',
    currency: 'USD',
    tax: '76',
  });

  expect(error.issues).toMatchObject([{ path: ['tax'], message: 'taxExceedsAmount' }]);
});
