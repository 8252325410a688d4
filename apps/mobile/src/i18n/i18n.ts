// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { actions } from './en/actions';
import { batch } from './en/batch';
import { capture } from './en/capture';
import { chat } from './en/chat';
import { checklist } from './en/checklist';
import { common } from './en/common';
import { expenses } from './en/expenses';
import { fields, inputErrors, options } from './en/fields';
import { history } from './en/history';
import { kinds } from './en/kinds';
import { liveTranslate } from './en/liveTranslate';
import { notes } from './en/notes';
import { pages } from './en/pages';
import { pending } from './en/pending';
import { plan } from './en/plan';
import { doses, reminders } from './en/reminders';
import { report } from './en/report';
import { result } from './en/result';
import { settings } from './en/settings';
import { tags } from './en/tags';
import { translationCard } from './en/translationCard';

const english = {
  translation: {
    actions,
    batch,
    capture,
    chat,
    checklist,
    common,
    doses,
    expenses,
    fields,
    history,
    inputErrors,
    kinds,
    liveTranslate,
    notes,
    options,
    pages,
    pending,
    plan,
    reminders,
    report,
    result,
    settings,
    tags,
    translationCard,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: english },
  initAsync: false,
  interpolation: { escapeValue: false },
});
