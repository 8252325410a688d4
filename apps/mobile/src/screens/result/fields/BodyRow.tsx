import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Markdown } from '@/components/Markdown';
import { Row } from '@/components/Row';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { spacing } from '@/theme/metrics';
import { useCardEditor } from '../card/CardContext';
import { EditIndicator, FieldRow } from './FieldRow';
import { useFieldDisplay } from './useFieldDisplay';

export function BodyRow({ path }: { path: FieldPath }): ReactNode {
  const { setActivePath } = useCardEditor();
  const { label, value, isGuess } = useFieldDisplay(path);
  if (value === '') return <FieldRow path={path} />;
  return (
    <Row onPress={() => setActivePath(path)} style={styles.row}>
      <View style={styles.header}>
        <AppText variant="caption" color="textTertiary">
          {label}
        </AppText>
        <EditIndicator isGuess={isGuess} />
      </View>
      <Markdown text={value} color="textSecondary" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
