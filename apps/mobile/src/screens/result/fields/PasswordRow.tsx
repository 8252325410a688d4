import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { spacing } from '@/theme/metrics';
import { useCopyPassword } from '../actions/useCopyPassword';
import { EditIndicator, FieldRow } from './FieldRow';
import { useFieldDisplay } from './useFieldDisplay';

const MASKED_PASSWORD = '•'.repeat(12);

export function PasswordRow({ path }: { path: FieldPath }): ReactNode {
  const { t } = useTranslation();
  const copyPassword = useCopyPassword();
  const { value, isGuess } = useFieldDisplay(path);
  const [isVisible, setIsVisible] = useState(false);
  if (value === '') return <FieldRow path={path} />;

  return (
    <View style={styles.row}>
      <FieldRow
        path={path}
        value={isVisible ? value : MASKED_PASSWORD}
        accessory={isGuess && <EditIndicator isGuess />}
        style={styles.value}
      />
      <IconButton
        icon={isVisible ? 'eyeClosed' : 'eye'}
        label={t(`result.password.${isVisible ? 'hide' : 'show'}`)}
        variant="plain"
        onPress={() => setIsVisible(!isVisible)}
      />
      <IconButton
        icon="copy"
        label={t('result.password.copy')}
        variant="plain"
        onPress={() => void copyPassword()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  value: { flex: 1, paddingRight: 0 },
});
