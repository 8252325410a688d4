import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Pill } from '@/components/Pill';
import { setDraftText } from '@/domain/fields/editing';
import { type FieldPath, getTextFormat, withColumn } from '@/domain/fields/fieldPath';
import { splitPhoneExtension } from '@/domain/phoneNumber';
import { sizes } from '@/theme/metrics';
import { useForegroundColor } from '@/theme/useColors';
import { useCardEditor, useCardTone } from '../card/CardContext';
import { LinePicker } from '../linePicker/LinePicker';
import { usePickablePhotos } from '../linePicker/usePickablePhotos';

type PickFromPhotoButtonProps = { path: FieldPath; onPick: (text: string) => void };

export function PickFromPhotoButton({ path, onPick }: PickFromPhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const { saveChanges } = useCardEditor();
  const tone = useCardTone();
  const borderColor = useForegroundColor(tone);
  const photos = usePickablePhotos();
  const [isPicking, setIsPicking] = useState(false);
  if (photos.length === 0) return null;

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

  function handlePick(text: string): void {
    setIsPicking(false);
    if (getTextFormat(path) === 'phone') pickPhone(text);
    else onPick(text);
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
          photos={photos}
          onPick={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
