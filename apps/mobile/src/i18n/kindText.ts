import type { CaptureKind } from '@/api/generated';
import type { KindText } from './en/kinds';
import { i18n } from './i18n';

export function getKindText(kind: CaptureKind): KindText {
  // `t` with `returnObjects` would translate and copy every nested string, for each row of a card.
  return i18n.getResource(i18n.language, 'translation', `kinds.${kind}`);
}
