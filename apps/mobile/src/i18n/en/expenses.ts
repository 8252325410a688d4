export const expenses = {
  add: 'Add expense',
  unnamed: 'Expense',
  latest: 'Latest',
  fields: {
    date: 'Date',
    merchant: 'Merchant',
    amount: 'Amount',
    currency: 'Currency',
    category: 'Category',
    note: 'Note',
  },
  empty: {
    title: 'No expenses logged.',
    message: 'Snap a receipt and tap Log expense. Your totals add up here.',
    openCamera: 'Snap a receipt',
  },
  summary: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    chooseMonth: 'Choose a month',
    thisMonth: 'This month',
    monthTotal: 'Month total',
    emptyMonth: 'No expenses in {{month}}.',
  },
  export: {
    action: 'Export',
    failed: "Couldn't export this month. Check your free storage.",
  },
  editor: {
    heading: 'Edit expense',
    currency: 'Currency: {{currency}}',
    addNote: 'Add note',
  },
  deletion: {
    title: 'Delete this expense?',
    message: "It comes off the month's total. This can't be undone.",
    action: 'Delete expense',
    deleted: 'Expense deleted.',
  },
} as const;
