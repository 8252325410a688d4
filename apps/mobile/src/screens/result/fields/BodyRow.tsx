import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckTag } from '@/components/CheckTag';
import { Markdown } from '@/components/Markdown';
import { Row } from '@/components/Row';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { spacing } from '@/theme/metrics';
import { FieldRow } from './FieldRow';
import { useFieldDisplay } from './useFieldDisplay';
import { useRowGestures } from './useRowGestures';

export function BodyRow({ path }: { path: FieldPath }): ReactNode {
  const { label, value, isUncertain } = useFieldDisplay(path);
  const gestures = useRowGestures(path, value);
  if (value === '') return <FieldRow path={path} />;
  return (
    <Row {...gestures} style={styles.row}>
      <View style={styles.header}>
        <AppText variant="caption" color="textTertiary">
          {label}
        </AppText>
        {isUncertain && <CheckTag />}
      </View>
      <Markdown text={value} color="textSecondary" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
