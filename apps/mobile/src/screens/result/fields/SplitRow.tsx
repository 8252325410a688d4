import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DividedList } from '@/components/Card';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { Capture } from '@/domain/capture';
import { parseValue } from '@/domain/fields/cardValues';
import type { FieldId } from '@/domain/fields/descriptors';
import { isValueUncertain } from '@/domain/fields/editing';
import { isEditedInCard } from '@/domain/fields/focusOrder';
import { formatFieldValue } from '@/i18n/fieldText';
import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useCard, useEditorPath } from '../card/CardContext';
import { FieldRow } from './FieldRow';
import { PickerField } from './PickerField';
import { ValueField } from './ValueField';

/** In points: the gutters, the icon and the paddings of a split row, and an average character. */
const ROW_CHROME_WIDTH = 128;
const CHARACTER_WIDTH = 7.7;

/** An error, a Check tag or a long value needs a row of its own. */
function fitsInHalfRow(capture: Capture, fieldId: FieldId, maxLength: number): boolean {
  return (
    formatFieldValue(capture, { fieldId }).length <= maxLength &&
    !parseValue(capture, { fieldId }).error &&
    !isValueUncertain(capture, { fieldId })
  );
}

/** A text field and its partner, side by side while both are short, and stacked otherwise. */
export function SplitRow({ fieldIds }: { fieldIds: [FieldId, FieldId] }): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { width, fontScale } = useWindowDimensions();
  const maxLength = (width - ROW_CHROME_WIDTH) / 2 / (CHARACTER_WIDTH * fontScale);
  const editedFieldId = useEditorPath()?.fieldId;
  const isSplit = useCard((capture) =>
    fieldIds.every((id) => id !== editedFieldId && fitsInHalfRow(capture, id, maxLength)),
  );
  const leftPath = { fieldId: fieldIds[0] };
  const rightPath = { fieldId: fieldIds[1] };
  const isRightPicked = !isEditedInCard(rightPath.fieldId);

  if (!isSplit || hasLargeText) {
    return (
      <DividedList>
        <ValueField path={leftPath} />
        {isRightPicked ? <PickerField path={rightPath} /> : <ValueField path={rightPath} />}
      </DividedList>
    );
  }
  const RightRow = isRightPicked ? PickerField : FieldRow;
  return (
    <View style={styles.row}>
      <View style={styles.left}>
        <FieldRow path={leftPath} style={styles.leftRow} />
      </View>
      <View style={styles.divider} />
      <View style={styles.right}>
        <RightRow path={rightPath} icon={undefined} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Aligned at the top, so that both labels share a baseline if one value wraps.
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  left: { flex: 1 },
  leftRow: { paddingRight: spacing.sm },
  divider: { alignSelf: 'stretch', width: sizes.hairline, backgroundColor: colors.divider },
  right: { width: '47%' },
}));
