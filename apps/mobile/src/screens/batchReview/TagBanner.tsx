import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ScalePressable } from '@/components/ScalePressable';
import { TagSheet } from '@/components/sheets/TagSheet';
import { TintView } from '@/components/TintView';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { FieldId } from '@/domain/fields/descriptors';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { useRuntime } from '@/state/RuntimeContext';
import { radii, sizes, spacing } from '@/theme/metrics';
import type { BatchItem } from '@/workflows/batch/batchItems';
import { setBatchTag } from '@/workflows/batch/openBatch';

const VARIANTS = {
  contact: { purpose: 'contact', tone: 'violet', icon: 'group' },
  expense: { purpose: 'expense', tone: 'green', icon: 'label' },
  both: { purpose: 'contact', tone: 'violet', icon: 'group' },
} as const;

/** Returns what the tag is saved with, or null if the batch has no contact and no expense. */
function getTagTarget(items: BatchItem[]): keyof typeof VARIANTS | null {
  const hasKindWith = (fieldId: FieldId): boolean =>
    items.some(({ capture }) => hasField(capture.kind, fieldId));
  if (!hasKindWith('phones')) return hasKindWith('total') ? 'expense' : null;
  return hasKindWith('total') ? 'both' : 'contact';
}

/** Sets the "Met at" of the batch's contacts and the tag of its expenses, which are one value. */
export function TagBanner({ items }: { items: BatchItem[] }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  const tag = useStore(runtime.batch, (batch) => batch.tag);
  const [isEditing, setIsEditing] = useState(false);
  // A photo that has not been read yet may turn out to be either.
  const hasUnreadPhoto = items.some(({ action }) => action === null);
  const target = getTagTarget(items) ?? (hasUnreadPhoto || tag !== null ? 'both' : null);
  if (!target && !isEditing) return null;
  const { purpose, tone, icon } = VARIANTS[target ?? 'both'];

  function changeTag(newTag: string | null): void {
    setBatchTag(runtime, newTag).catch(handleSaveError);
  }

  return (
    <>
      <TintView tone={tone} style={styles.banner}>
        <ScalePressable onPress={() => setIsEditing(true)} style={styles.button}>
          <Icon name={icon} color={tone} />
          <View style={styles.texts}>
            <AppText variant="tab" color={tone}>
              {t(`batch.tagLabels.${target ?? 'both'}`)}
            </AppText>
            <AppText
              variant="bodyStrong"
              color={tag === null ? 'textSecondary' : 'textPrimary'}
              numberOfLines={2}
            >
              {tag ?? t(`tags.${purpose}.add`)}
            </AppText>
          </View>
          {tag === null && <Icon name="plus" color={tone} />}
        </ScalePressable>
        {tag !== null && (
          <IconButton
            icon="xmarkCircle"
            variant="plain"
            label={t('batch.removeTag', { tag })}
            onPress={() => changeTag(null)}
            style={styles.removeButton}
          />
        )}
      </TintView>
      {isEditing && (
        <TagSheet
          purpose={purpose}
          value={tag}
          onChange={changeTag}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  removeButton: { marginLeft: -spacing.md, marginRight: spacing.xs },
});
