import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckTag } from '@/components/CheckTag';
import { useHasLargeText } from '@/components/useHasLargeText';
import { ValueRow, type ValueRowProps } from '@/components/ValueRow';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { getRowCommand } from '@/domain/fields/rowCommand';
import { sizes, spacing } from '@/theme/metrics';
import { useCard, useCardTone } from '../card/CardContext';
import { useFieldIcon } from './fieldIcons';
import { RowButton } from './RowButton';
import { useFieldDisplay } from './useFieldDisplay';
import { useRowGestures } from './useRowGestures';

export type FieldRowProps = Partial<ValueRowProps> & {
  path: FieldPath;
  /** Goes before the button that the field's definition gives the row. */
  extraButton?: ReactNode;
};

/** Shows the value at `path`, with the button that acts on it. */
export function FieldRow({ path, accessory, extraButton, ...overrides }: FieldRowProps): ReactNode {
  const tone = useCardTone();
  const hasLargeText = useHasLargeText();
  const icon = useFieldIcon(path.fieldId);
  const { isUncertain, ...display } = useFieldDisplay(path);
  const gestures = useRowGestures(path, display.value);
  // An uncertain value has the Check tag instead of its button.
  const command = useCard((capture) => (isUncertain ? null : getRowCommand(capture, path)));
  const buttonCount = [command, extraButton].filter(Boolean).length;

  // The buttons lie over the row, because a screen reader cannot reach a button inside another.
  return (
    <View style={styles.container}>
      <ValueRow
        {...display}
        {...gestures}
        icon={icon}
        iconColor={tone}
        accessory={isUncertain ? <CheckTag /> : accessory}
        reservedWidth={buttonCount * (sizes.rowButton + spacing.xs)}
        style={styles.container}
        {...overrides}
      />
      <View style={[styles.buttons, hasLargeText && styles.buttonsBesideLabel]}>
        {extraButton}
        {command && <RowButton path={path} command={command} value={display.value} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  buttons: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  buttonsBesideLabel: { top: spacing.xs, bottom: 'auto' },
});
