import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptureKind } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { CheckTag } from '@/components/CheckTag';
import { ErrorText } from '@/components/ErrorText';
import { Row } from '@/components/Row';
import { useHasLargeText } from '@/components/useHasLargeText';
import { isSamePath } from '@/domain/fields/fieldPath';
import { getKindDefinition, getTitleFieldId } from '@/domain/kinds/kindDefinitions';
import { radii, sizes, spacing } from '@/theme/metrics';
import { DoneTags } from '../actions/DoneTags';
import { useActivePath } from '../card/CardContext';
import { CopyButton } from './CopyButton';
import { FieldCard } from './FieldCard';
import { useFieldDisplay } from './useFieldDisplay';
import { useRowGestures } from './useRowGestures';
import { ValueField } from './ValueField';

const MAX_LARGE_TITLE_LENGTH = 40;

export function TitleField({ kind }: { kind: CaptureKind }): ReactNode {
  const path = { fieldId: getTitleFieldId(kind) };
  const isActive = useActivePath((activePath) => isSamePath(activePath, path));
  const { label, placeholder, value, isUncertain, error } = useFieldDisplay(path);
  const hasLargeText = useHasLargeText();
  const gestures = useRowGestures(path, value);

  if (isActive) {
    return (
      <FieldCard>
        <ValueField path={path} />
      </FieldCard>
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Row
          accessibilityHint={label}
          {...gestures}
          style={[styles.row, hasLargeText && styles.wrappingRow]}
        >
          <View style={styles.texts}>
            <AppText
              variant={value.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
              color={value ? 'textPrimary' : 'textTertiary'}
            >
              {value || placeholder}
            </AppText>
            <ErrorText message={error} />
          </View>
          {isUncertain && <CheckTag />}
        </Row>
        {getKindDefinition(kind).isTitleCopyable && (
          <View style={styles.copyButton}>
            <CopyButton path={path} />
          </View>
        )}
      </View>
      <DoneTags />
    </View>
  );
}

const styles = StyleSheet.create({
  // The tags move below a title that leaves no room for them.
  container: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  heading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  copyButton: { marginRight: spacing.md },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
