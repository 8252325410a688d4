import type { CaptureKind } from '@/api/generated';
import { KIND_DEFINITIONS } from '@/domain/kinds/kindDefinitions';
import type { ToneName } from './colors';
import type { IconName } from './icons';

export function getKindAppearance(kind: CaptureKind): { icon: IconName; tone: ToneName } {
  return KIND_DEFINITIONS[kind].appearance;
}
