import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckTag } from '@/components/CheckTag';
import { ErrorText } from '@/components/ErrorText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import type { Capture } from '@/domain/capture';
import type { FieldId } from '@/domain/fields/descriptors';
import { getDraftText } from '@/domain/fields/drafts';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { isEditedInCard } from '@/domain/fields/focusOrder';
import { isDateField } from '@/domain/fields/pickerValue';
import { formatFieldValue } from '@/i18n/fieldText';
import { getHitSlop, iconSizes, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useActivePath, useCard, useCardTone } from '../card/CardContext';
import { PickerSheet } from '../fields/PickerField';
import { useFieldDisplay } from '../fields/useFieldDisplay';
import { useRowGestures } from '../fields/useRowGestures';
import { ValueField } from '../fields/ValueField';

const MIN_FIELD_HEIGHT = 24;
const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

type PanelFieldProps = {
  fieldId: FieldId;
  align?: keyof typeof FLEX_ALIGNMENTS;
  overline?: string;
  /** Is not called for an empty field. A date is passed unformatted. */
  renderValue: (value: string) => ReactNode;
};

/** Leaves out an assumed end, which would be read as the arrival or the check-out. */
function getPanelValue(capture: Capture, path: FieldPath): string {
  return isDateField(path) ? getDraftText(capture, path) : formatFieldValue(capture, path);
}

/** A value in the panel. As on a row, a press edits it and a long press copies it. */
export function PanelField({
  fieldId,
  align = 'left',
  overline,
  renderValue,
}: PanelFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = useCardTone();
  const path = { fieldId };
  const display = useFieldDisplay(path);
  const value = useCard((capture) => getPanelValue(capture, path));
  const gestures = useRowGestures(path, value ? display.value : '');

  return (
    <ScalePressable
      {...gestures}
      aria-label={value ? `${display.label} ${display.value}` : display.placeholder}
      accessibilityHint={value && display.isUncertain ? t('result.check') : display.error}
      hitSlop={getHitSlop(MIN_FIELD_HEIGHT)}
      style={[styles.field, { alignItems: FLEX_ALIGNMENTS[align] }]}
    >
      {overline !== undefined && (
        <AppText variant="overline" color={tone} align={align}>
          {overline}
        </AppText>
      )}
      {value ? (
        <>
          {renderValue(value)}
          {display.isUncertain && (
            <View style={styles.checkTag}>
              <CheckTag />
            </View>
          )}
        </>
      ) : (
        <View style={styles.placeholder}>
          <Icon name="plus" size={iconSizes.small} color={tone} />
          <AppText variant="chip" color={tone}>
            {overline ? t('result.panel.add') : display.placeholder}
          </AppText>
        </View>
      )}
      <ErrorText message={display.error} />
    </ScalePressable>
  );
}

/** The editor or sheet of the active field, if that is one of `fieldIds`. */
export function PanelFieldEditor({ fieldIds }: { fieldIds: readonly FieldId[] }): ReactNode {
  const path = useActivePath((activePath) =>
    activePath && fieldIds.includes(activePath.fieldId) ? activePath : null,
  );
  if (!path) return null;
  const Editor = isEditedInCard(path.fieldId) ? ValueField : PickerSheet;
  return <Editor key={path.fieldId} path={path} />;
}

const useStyles = createThemedStyles((colors) => ({
  field: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_FIELD_HEIGHT },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: MIN_FIELD_HEIGHT,
  },
  // The tag's fill is close to the amber tint.
  checkTag: {
    marginVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.warningText,
  },
}));
