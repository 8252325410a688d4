import type { Expense } from '@/domain/expense';
import { i18n } from './i18n';

export function getMerchantName({ merchant }: Pick<Expense, 'merchant'>): string {
  return merchant || i18n.t('expenses.unnamed');
}
