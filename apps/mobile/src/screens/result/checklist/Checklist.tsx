/** The groups and rows that a schedule and a to-do list share. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DividedList } from '@/components/Card';
import { CheckboxMark } from '@/components/CheckboxMark';
import { CheckTag } from '@/components/CheckTag';
import { ErrorText } from '@/components/ErrorText';
import { GroupHeading } from '@/components/GroupHeading';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { useHasLargeText } from '@/components/useHasLargeText';
import { type ItemStatus, setItemTicked } from '@/domain/checklist/checklistItem';
import { iconSizes, spacing } from '@/theme/metrics';
import { useCardEditor } from '../card/CardContext';
import { FieldCard } from '../fields/FieldCard';

export type ItemDisplay = {
  itemKey: string;
  title: string;
  detail: string;
  isTicked: boolean;
  status: ItemStatus;
  isUncertain?: boolean;
  hint?: string;
  error?: string;
};

type ChecklistGroupProps = { heading: string; children: ReactNode };

export function ChecklistGroup({ heading, children }: ChecklistGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {heading !== '' && <GroupHeading style={styles.heading}>{heading}</GroupHeading>}
      <FieldCard>
        <DividedList>{children}</DividedList>
      </FieldCard>
    </View>
  );
}

/** The item's texts, with `children` beside them, or below them in large text. */
function ItemContent({ item, children }: { item: ItemDisplay; children: ReactNode }): ReactNode {
  const { title, detail, isTicked, hint, error } = item;
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isTicked ? 'textPrimary' : 'textTertiary'}>
          {title}
        </AppText>
        {detail !== '' && (
          <AppText variant="meta" color="textTertiary">
            {detail}
          </AppText>
        )}
        {hint !== undefined && (
          <AppText variant="caption" color="warningText">
            {hint}
          </AppText>
        )}
        <ErrorText message={error} />
        {hasLargeText && <View style={styles.tagsBelow}>{children}</View>}
      </View>
      {!hasLargeText && <View style={styles.accessories}>{children}</View>}
    </>
  );
}

function StatusTag({ status }: { status: ItemStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'new') return null;
  const label = t(`checklist.statuses.${status}`);
  return status === 'added' ? (
    <Tag label={label} variant="success" icon="check" />
  ) : (
    <Tag label={label} variant="neutral" icon="editPencil" />
  );
}

type ChecklistRowProps = { item: ItemDisplay; onEdit?: () => void };

/** With `onEdit`, the circle toggles and the rest of the row edits. Without it, all of it toggles. */
export function ChecklistRow({ item, onEdit }: ChecklistRowProps): ReactNode {
  const { itemKey, title, isTicked, status, isUncertain } = item;
  const { saveChanges } = useCardEditor();
  const hasLargeText = useHasLargeText();
  const checkboxProps = {
    role: 'checkbox',
    'aria-checked': isTicked,
    onPress: () => saveChanges((capture) => setItemTicked(capture, itemKey, !isTicked)),
  } as const;

  if (!onEdit) {
    return (
      <Row {...checkboxProps}>
        <CheckboxMark isChecked={isTicked} />
        <ItemContent item={item}>
          <StatusTag status={status} />
        </ItemContent>
      </Row>
    );
  }
  const chevron = <Icon name="navArrowRight" size={iconSizes.pill} color="textSecondary" />;
  return (
    <View style={styles.splitRow}>
      <Row {...checkboxProps} aria-label={title} style={styles.checkbox}>
        <CheckboxMark isChecked={isTicked} />
      </Row>
      <Row onPress={onEdit} style={styles.editButton}>
        <ItemContent item={item}>
          <StatusTag status={status} />
          {isUncertain ? <CheckTag /> : status === 'new' && !hasLargeText && chevron}
        </ItemContent>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  heading: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  splitRow: { flexDirection: 'row' },
  checkbox: { paddingRight: spacing.sm },
  editButton: { flex: 1, paddingLeft: spacing.xs, gap: spacing.sm },
  texts: { flex: 1 },
  tagsBelow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  accessories: { alignItems: 'flex-end', gap: spacing.xs },
});
