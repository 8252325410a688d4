import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';
import type { ForegroundColor } from '@/theme/useColors';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { useHasLargeText } from './useHasLargeText';
import { typesetValue } from './valueTypesetting';

/** In points: the screen's width that a value cannot use, and an average character of an email. */
const ROW_CHROME_WIDTH = { regular: 146, largeText: 74 };
const CHARACTER_WIDTH = 9.2;

export type ValueRowProps = Omit<RowProps, 'children'> & {
  icon?: IconName;
  iconColor?: ForegroundColor;
  label: string;
  value: string;
  /** Replaces the label and the value while the value is empty, such as "Add email". */
  placeholder: string;
  /** Keeps the label above the placeholder, as the inputs of a form do. */
  isLabelPersistent?: boolean;
  maxLineCount?: number;
  hint?: string;
  error?: string;
  /** The right end of the row. */
  accessory?: ReactNode;
  /** The width to keep free at the right end, for buttons that lie over the row. */
  reservedWidth?: number;
};

/** A labelled value that is pressed to change it. In large text the value takes the full width. */
export function ValueRow({
  icon,
  iconColor = 'textSecondary',
  label,
  value,
  placeholder,
  isLabelPersistent = false,
  maxLineCount,
  hint,
  error,
  accessory,
  reservedWidth = 0,
  ...rowProps
}: ValueRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const valueWidth = width - ROW_CHROME_WIDTH[hasLargeText ? 'largeText' : 'regular'];
  const { text, variant } = typesetValue(value, valueWidth / (CHARACTER_WIDTH * fontScale));
  const hasLabel = value !== '' || isLabelPersistent;
  const details = (
    <>
      {hasLabel && (
        <AppText
          aria-label={value || placeholder}
          variant={variant}
          color={value ? 'textPrimary' : 'textTertiary'}
          numberOfLines={maxLineCount}
        >
          {text || placeholder}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="caption" color="warningText">
          {hint}
        </AppText>
      )}
      <ErrorText message={error} />
    </>
  );

  return (
    <Row {...rowProps}>
      <View style={styles.texts}>
        <View style={[styles.line, { paddingRight: reservedWidth }]}>
          {icon && <Icon name={icon} color={iconColor} />}
          <View style={styles.texts}>
            <AppText variant={hasLabel ? 'caption' : 'body'} color="textTertiary">
              {hasLabel ? label : placeholder}
            </AppText>
            {!hasLargeText && details}
          </View>
          {accessory}
        </View>
        {hasLargeText && details}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
