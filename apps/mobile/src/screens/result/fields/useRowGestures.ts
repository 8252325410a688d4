import { useTranslation } from 'react-i18next';

import type { RowProps } from '@/components/Row';
import { useCopyText } from '@/components/toast/useCopyText';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { useServices } from '@/services/ServicesContext';
import { useCardEditor } from '../card/CardContext';
import { useFieldName } from './useFieldDisplay';

/** Returns a function that copies the text of the value at `path` and says so in a toast. */
export function useCopyValue(path: FieldPath): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const copyText = useCopyText();
  const field = useFieldName(path);
  return (text) => {
    haptics.playFeedback('light');
    return copyText(text, t('result.copied', { field }));
  };
}

/** Returns the props of a row on which a press edits the value at `path` and a long press copies `text`. */
export function useRowGestures(path: FieldPath, text: string): Omit<RowProps, 'children'> {
  const { t } = useTranslation();
  const { setActivePath } = useCardEditor();
  const copyValue = useCopyValue(path);
  const onPress = (): void => setActivePath(path);
  const copyText = (): void => void copyValue(text);
  if (text === '') return { onPress };
  return {
    onPress,
    onLongPress: copyText,
    accessibilityActions: [{ name: 'copyValue', label: t('result.copy') }],
    onAccessibilityAction: copyText,
  };
}
