import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Pill } from '@/components/Pill';
import { setDraftText } from '@/domain/fields/editing';
import { type FieldPath, getTextFormat, withColumn } from '@/domain/fields/fieldPath';
import { splitPhoneExtension } from '@/domain/phoneNumber';
import { sizes } from '@/theme/metrics';
import { useForegroundColor } from '@/theme/useColors';
import { useCard, useCardEditor, useCardTone, useIsPhotoMissing } from '../card/CardContext';
import { LinePicker } from '../linePicker/LinePicker';

type PickFromPhotoButtonProps = { path: FieldPath; onPick: (text: string) => void };

export function PickFromPhotoButton({ path, onPick }: PickFromPhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const { saveChanges } = useCardEditor();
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

  /** The extension of the previous number does not apply to the picked one. */
  function pickPhone(text: string): void {
    const { number, extension } = splitPhoneExtension(text);
    onPick(number);
    saveChanges((capture) => setDraftText(capture, withColumn(path, 'extension'), extension ?? ''));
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
      {isPicking && (
        <LinePicker
          path={path}
          onPick={getTextFormat(path) === 'phone' ? pickPhone : onPick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
