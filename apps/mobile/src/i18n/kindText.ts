import type { CaptureKind } from '@/api/generated';
import type { KindText } from './en/kinds';
import { i18n } from './i18n';

export function getKindText(kind: CaptureKind): KindText {
  return i18n.t(`kinds.${kind}`, { returnObjects: true });
}
