import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Pill } from '@/components/Pill';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { sizes } from '@/theme/metrics';
import { useForegroundColor } from '@/theme/useColors';
import { useCard, useCardTone, useIsPhotoMissing } from '../card/CardContext';
import { LinePicker } from '../linePicker/LinePicker';

type PickFromPhotoButtonProps = { path: FieldPath; onPick: (text: string) => void };

export function PickFromPhotoButton({ path, onPick }: PickFromPhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const tone = useCardTone();
  const borderColor = useForegroundColor(tone);
  const hasLines = useCard(({ textLines }) => textLines.length > 0);
  const [isPicking, setIsPicking] = useState(false);
  const isPhotoMissing = useIsPhotoMissing();
  if (!hasLines || isPhotoMissing) return null;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <>
      <Pill
        icon="oneFingerSelectHandGesture"
        label={t('result.picker.title')}
        labelColor={tone}
        variant="plain"
        onPress={openPicker}
        style={{ borderColor, minHeight: sizes.touchTarget }}
      />
      {isPicking && <LinePicker path={path} onPick={onPick} onClose={() => setIsPicking(false)} />}
    </>
  );
}
