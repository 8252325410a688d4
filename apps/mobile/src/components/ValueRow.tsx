import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import type { ForegroundColor } from '@/theme/useColors';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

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
};

/** A labelled value that is pressed to change it. */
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
  ...rowProps
}: ValueRowProps): ReactNode {
  return (
    <Row {...rowProps}>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        {value === '' && !isLabelPersistent ? (
          <AppText color="textTertiary">{placeholder}</AppText>
        ) : (
          <>
            <AppText variant="caption" color="textTertiary">
              {label}
            </AppText>
            <AppText
              variant="bodyStrong"
              color={value ? 'textPrimary' : 'textTertiary'}
              numberOfLines={maxLineCount}
            >
              {value || placeholder}
            </AppText>
          </>
        )}
        {hint !== undefined && (
          <AppText variant="caption" color="warningText">
            {hint}
          </AppText>
        )}
        <ErrorText message={error} />
      </View>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
