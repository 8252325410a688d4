import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PageSwitcher } from '@/components/PageThumbnail';
import { Pill } from '@/components/Pill';
import { StackHeader } from '@/components/ScreenHeader';
import { useBottomInset } from '@/components/useBottomInset';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { PagePhoto } from '@/domain/capture';
import { type FieldPath, getValueKey } from '@/domain/fields/fieldPath';
import { findLabelledLine, getPickedText } from '@/domain/fields/pickedText';
import { iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useCard } from '../card/CardContext';
import { useFieldIcon } from '../fields/fieldIcons';
import { useFieldName } from '../fields/useFieldDisplay';
import { SelectableLines } from './SelectableLines';

type SelectionBarProps = { path: FieldPath; lineCount: number; text: string; onUse: () => void };

/** Shows the value that the selected lines give. Its height is constant, so the photo stays put. */
function SelectionBar({ path, lineCount, text, onUse }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useFieldName(path);
  const icon = useFieldIcon(path.fieldId);
  const hasLargeText = useHasLargeText();
  const valueVariant = text ? 'bodyStrong' : 'small';
  const emptyMessage = t(`result.picker.${lineCount > 0 ? 'noValue' : 'noSelection'}`, {
    field: field.toLowerCase(),
  });
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() + spacing.sm }]}>
      <View aria-live="polite" style={styles.texts}>
        <View style={styles.heading}>
          <Icon name={icon} size={iconSizes.small} color="accentFill" />
          <AppText variant="metaStrong" color="accentFill">
            {t('result.picker.selection', { field, count: lineCount })}
          </AppText>
        </View>
        <AppText
          variant={hasLargeText ? 'chip' : valueVariant}
          color="onCamera"
          numberOfLines={2}
          style={styles.value}
        >
          {text || emptyMessage}
        </AppText>
      </View>
      <Button
        icon="check"
        label={t('result.picker.use')}
        labelColor="onTranslation"
        disabled={text === ''}
        onPress={onUse}
        style={styles.useButton}
      />
    </View>
  );
}

type SelectedLine = { pageId: string; index: number; text: string };

function selectLabelledLine({ fieldId }: FieldPath, photo?: PagePhoto): SelectedLine[] {
  if (!photo) return [];
  const texts = photo.textLines.map(({ text }) => text);
  const index = findLabelledLine(fieldId, texts);
  return index === null ? [] : [{ pageId: photo.id, index, text: texts[index] ?? '' }];
}

type LinePickerProps = {
  path: FieldPath;
  /** The pages that have lines. */
  photos: PagePhoto[];
  onPick: (text: string) => void;
  /** For a picker that goes through several values: adds Skip, and preselects a labelled line. */
  onSkip?: () => void;
  onClose: () => void;
};

/** The full-screen photo on which the user taps the lines that make up the value at `path`. */
export function LinePicker({ path, photos, onPick, onSkip, onClose }: LinePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.xs);
  const field = useFieldName(path).toLowerCase();
  const capture = useCard((shownCapture) => shownCapture);
  const [userSelection, setUserSelection] = useState<SelectedLine[] | null>(null);
  const [shownPageId, setShownPageId] = useState(capture?.fieldRegions[getValueKey(path)]?.pageId);
  const photo = photos.find(({ id }) => id === shownPageId) ?? photos[0];
  if (!capture || !photo) return null;

  const { id: pageId, textLines } = photo;
  const selection = userSelection ?? (onSkip ? selectLabelledLine(path, photos[0]) : []);
  const text = getPickedText(
    capture,
    path,
    selection.map((line) => line.text),
  );

  function toggleLine(index: number): void {
    setUserSelection((previousLines) => {
      // The first tap replaces the preselection.
      const lines = previousLines ?? [];
      const otherLines = lines.filter((line) => line.pageId !== pageId || line.index !== index);
      if (otherLines.length < lines.length) return otherLines;
      return [...lines, { pageId, index, text: textLines[index]?.text ?? '' }];
    });
  }

  function submitText(): void {
    setUserSelection(null);
    onPick(text);
  }

  function skipValue(): void {
    setUserSelection(null);
    onSkip?.();
  }

  return (
    <FullScreenModal onClose={onClose} style={[styles.screen, { paddingTop }]}>
      <StackHeader
        left={
          <IconButton
            icon="xmark"
            label={t('common.close')}
            variant="camera"
            onPress={onClose}
            style={styles.control}
          />
        }
        center={
          <AppText
            role="heading"
            variant={hasLargeText ? 'headerLabel' : 'section'}
            color="onCamera"
            align="center"
            style={styles.title}
          >
            {t('result.picker.title')}
          </AppText>
        }
        right={
          onSkip && !userSelection?.length ? (
            <Pill
              label={t('result.picker.skip')}
              labelColor="onCamera"
              onPress={skipValue}
              style={styles.control}
            />
          ) : (
            <Pill
              label={t('result.editor.clear')}
              aria-label={t('result.picker.clear')}
              labelColor="onCamera"
              disabled={selection.length === 0}
              onPress={() => setUserSelection([])}
              style={styles.control}
            />
          )
        }
      />
      <AppText
        variant={hasLargeText ? 'chip' : 'small'}
        color="onCamera"
        align="center"
        style={styles.instruction}
      >
        {t('result.picker.instruction', { field })}
      </AppText>
      <SelectableLines
        key={pageId}
        photo={photo}
        // A line of another page keeps its position in the order, under an index that no line has.
        selectedIndices={selection.map((line) => (line.pageId === pageId ? line.index : -1))}
        onToggle={toggleLine}
      />
      <PageSwitcher photos={photos} selectedId={pageId} onSelect={setShownPageId} />
      <SelectionBar path={path} lineCount={selection.length} text={text} onUse={submitText} />
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  control: {
    borderWidth: 1,
    borderColor: colors.cameraControl,
    backgroundColor: colors.cameraOverlay,
  },
  title: { maxWidth: '46%' },
  instruction: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.cameraOverlay,
  },
  texts: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minHeight: sizes.headerButton },
  useButton: { paddingHorizontal: spacing.xl, backgroundColor: colors.translationBackground },
}));
