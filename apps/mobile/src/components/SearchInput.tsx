import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useHasLargeText } from './useHasLargeText';

type SearchInputProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchInput({ label, value, onChangeText }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.box}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={hasLargeText ? t('common.search') : label}
        value={value}
        onChangeText={onChangeText}
        variant={hasLargeText ? 'small' : 'body'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="xmarkCircle"
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.itemGap,
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, marginRight: spacing.md },
}));
