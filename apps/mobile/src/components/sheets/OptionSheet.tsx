import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { searchItems } from '@/domain/searchText';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { SearchInput } from '../SearchInput';
import { Sheet } from './Sheet';

const MIN_LABEL_WIDTH = 40;

export type Option = {
  value: string;
  label: string;
  description?: string;
  /** Searched, but not shown. */
  keywords?: string;
};

export type OptionSheetProps = {
  title: string;
  options: Option[];
  selectedValue: string | null;
  /** Adds a search box with this placeholder. */
  searchLabel?: string;
  /** Shown between the title and the search box. */
  shortcuts?: ReactNode;
  /** Replaces the list while the options are unavailable. */
  placeholder?: ReactNode;
  /** Called after `onClose`. */
  onSelect: (value: string) => void;
  onClose: () => void;
};

function getSearchText({ label, description = '', keywords = '' }: Option): string {
  return `${label} ${description} ${keywords}`;
}

export function OptionSheet({
  title,
  options,
  selectedValue,
  searchLabel,
  shortcuts,
  placeholder,
  onSelect,
  onClose,
}: OptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState('');

  function selectOption(value: string): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet onClose={onClose} isTall={searchLabel !== undefined}>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {shortcuts}
        {searchLabel !== undefined && (
          <SearchInput label={searchLabel} value={query} onChangeText={setQuery} />
        )}
      </View>
      {placeholder ? (
        <View style={styles.header}>{placeholder}</View>
      ) : (
        <FlatList
          data={searchItems(options, query, getSearchText)}
          keyExtractor={({ value }) => value}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          initialNumToRender={14}
          ListEmptyComponent={
            <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
              {t('common.noMatches')}
            </AppText>
          }
          renderItem={({ item: { value, label, description } }) => (
            <Row
              role="radio"
              aria-checked={value === selectedValue}
              onPress={() => selectOption(value)}
              style={[
                styles.row,
                value === selectedValue && { backgroundColor: colors.tones.pink.panel },
              ]}
            >
              <View style={styles.texts}>
                <AppText variant="bodyStrong" style={styles.label}>
                  {label}
                </AppText>
                <AppText variant="small" color="textSecondary">
                  {description}
                </AppText>
              </View>
              {value === selectedValue && (
                <Icon name="check" color="accentText" strokeWidth={2.4} />
              )}
            </Row>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  row: { borderRadius: radii.input },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  label: { minWidth: MIN_LABEL_WIDTH },
  emptyMessage: { padding: spacing.xl },
});
