import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DividedList } from '@/components/Card';
import type { Capture } from '@/domain/capture';
import { parseValue } from '@/domain/fields/cardValues';
import type { FieldId } from '@/domain/fields/descriptors';
import { isUnconfirmedGuess } from '@/domain/fields/editing';
import { createThemedStyles } from '@/theme/useColors';
import { useActivePath, useCard } from '../card/CardContext';
import { FieldRow } from './FieldRow';
import { PickerField } from './PickerField';
import { ValueField } from './ValueField';

const MAX_HALF_ROW_AMOUNT_LENGTH = 8;

/** An error, a Check tag or a long amount needs a row of its own. */
function fitsInOneRow(capture: Capture, fieldId: FieldId): boolean {
  const { value } = parseValue(capture, { fieldId });
  return (
    value !== undefined &&
    value.length <= MAX_HALF_ROW_AMOUNT_LENGTH &&
    !isUnconfirmedGuess(capture, { fieldId }) &&
    !isUnconfirmedGuess(capture, { fieldId: 'currency' })
  );
}

/** An amount and the card's currency. */
export function MoneyField({ fieldId }: { fieldId: FieldId }): ReactNode {
  const styles = useStyles();
  const isEditing = useActivePath((activePath) => activePath?.fieldId === fieldId);
  const isOneRow = useCard((capture) => !isEditing && fitsInOneRow(capture, fieldId));

  return isOneRow ? (
    <View style={styles.row}>
      <FieldRow path={{ fieldId }} style={styles.amount} />
      <PickerField fieldId="currency" icon={undefined} style={styles.currency} />
    </View>
  ) : (
    <DividedList>
      <ValueField path={{ fieldId }} />
      <PickerField fieldId="currency" />
    </DividedList>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  amount: { flex: 1 },
  currency: { width: '44%', borderLeftWidth: 1, borderColor: colors.divider },
}));
