import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptureKind } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { Row } from '@/components/Row';
import { isSamePath } from '@/domain/fields/fieldPath';
import { getTitleFieldId } from '@/domain/kinds/kindDefinitions';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useActivePath, useCardEditor } from '../card/CardContext';
import { EditIndicator } from './FieldRow';
import { useFieldDisplay } from './useFieldDisplay';
import { ValueField } from './ValueField';

const MAX_LARGE_TITLE_LENGTH = 40;

export function TitleField({ kind }: { kind: CaptureKind }): ReactNode {
  const path = { fieldId: getTitleFieldId(kind) };
  const { setActivePath } = useCardEditor();
  const isActive = useActivePath((activePath) => isSamePath(activePath, path));
  const { label, placeholder, value, isGuess, error } = useFieldDisplay(path);

  if (isActive) {
    return (
      <Card>
        <ValueField path={path} />
      </Card>
    );
  }
  return (
    <Row accessibilityHint={label} onPress={() => setActivePath(path)} style={styles.row}>
      <View style={styles.texts}>
        <AppText
          variant={value.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
          color={value ? 'textPrimary' : 'textTertiary'}
        >
          {value || placeholder}
        </AppText>
        <ErrorText message={error} />
      </View>
      <EditIndicator isGuess={isGuess} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    marginVertical: -5,
    paddingLeft: spacing.xs,
    borderRadius: radii.input,
  },
  texts: { flex: 1 },
});
