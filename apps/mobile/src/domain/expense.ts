import type { Amount, CurrencyCode, ExpenseCategory, LocalDate } from '../api/generated';

export type Expense = {
  id: string;
  captureId: string | null;
  createdAt: Date;
  merchant: string;
  date: LocalDate;
  amount: Amount;
  currency: CurrencyCode;
  category: ExpenseCategory;
  note: string;
};
