import { codes as listCurrencyCodes, code as findCurrency } from 'currency-codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listCurrencyKeywords } from '@/domain/money';
import { useSettings } from '@/state/useSettings';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

const COMMON_CURRENCY_CODES = ['EUR', 'USD', 'GBP', 'JPY'];
/** ISO 4217 also lists funds, metals and test codes. Only five codes with an X are currencies. */
const NON_CURRENCY_PATTERN = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF))/;

type CurrencySheetProps = Omit<OptionSheetProps, 'options' | 'searchLabel'>;

/** Lists the selected, home and most common currencies first. */
export function CurrencySheet(props: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();
  const { homeCurrency } = useSettings();
  const currencyCodes = new Set([
    props.selectedValue || homeCurrency,
    homeCurrency,
    ...COMMON_CURRENCY_CODES,
    ...listCurrencyCodes().filter((code) => !NON_CURRENCY_PATTERN.test(code)),
  ]);
  const options = [...currencyCodes].map((code) => ({
    value: code,
    label: code,
    description: findCurrency(code)?.currency,
    keywords: listCurrencyKeywords(code).join(' '),
  }));
  return <OptionSheet {...props} options={options} searchLabel={t('common.searchCurrencies')} />;
}
