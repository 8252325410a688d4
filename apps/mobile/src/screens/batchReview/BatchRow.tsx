import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CaptureThumbnail } from '@/components/CaptureThumbnail';
import { Divider } from '@/components/Card';
import { CheckboxMark } from '@/components/CheckboxMark';
import { CheckTag } from '@/components/CheckTag';
import { CompletedActionTag } from '@/components/CompletedActionTag';
import { Icon } from '@/components/Icon';
import { memoByValue } from '@/components/memoByValue';
import { Spinner } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import type { ColorName } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { BatchGroup, BatchItem } from '@/workflows/batch/batchItems';
import { toggleBatchItem } from '@/workflows/batch/openBatch';
import { getItemTitle, listDetailTexts } from './batchText';

const THUMBNAIL_SIZE = 54;
const WIDE_THUMBNAIL_WIDTH = 72;

const DETAIL_COLORS: Record<BatchGroup, ColorName> = {
  failed: 'errorText',
  attention: 'warningText',
  reading: 'textTertiary',
  ready: 'textTertiary',
  done: 'textTertiary',
};

function RowStatus({ item: { group, action, capture } }: { item: BatchItem }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  if (group === 'reading') return <Spinner />;
  // With large text a tag would leave the title no width. The group's heading says the same.
  if (!action || hasLargeText) return <Icon name="navArrowRight" color="textSecondary" />;
  if (group !== 'done') return <CheckTag />;
  const effect = capture.completedActions[action]?.effect;
  return <CompletedActionTag label={t(`history.outcomes.${action}`)} effect={effect} />;
}

type BatchRowProps = {
  item: BatchItem;
  /** The photo's number in the batch, from 1. */
  position: number;
  isFirst: boolean;
  isLast: boolean;
  /** Says what the button will do with the card, for a batch of several kinds. */
  namesAction: boolean;
};

/** The rows of a group join up as one card. */
export const BatchRow = memoByValue(function BatchRow({
  item,
  position,
  isFirst,
  isLast,
  namesAction,
}: BatchRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const handleSaveError = useSaveErrorHandler();
  const { capture, group, action, reason, isTicked } = item;
  const thumbnailWidth = useHasLargeText() ? THUMBNAIL_SIZE : WIDE_THUMBNAIL_WIDTH;
  const title = getItemTitle(capture, position);

  function getDetail(): string {
    if (reason) return reason;
    const values = listDetailTexts(capture);
    if (action && namesAction) {
      const state = action in capture.completedActions ? 'outdated' : 'available';
      return [t(`actions.${action}.${state}`), ...values.slice(0, 1)].join(' · ');
    }
    return values.join(' · ') || t(`kinds.${capture.kind}.name`);
  }

  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={thumbnailWidth + 2 * spacing.md} />}
      <View style={styles.controls}>
        <Row
          onPress={() => navigation.navigate('Result', { captureId: item.id })}
          style={[styles.row, isTicked !== null && styles.tickableRow]}
        >
          <CaptureThumbnail capture={capture} size={THUMBNAIL_SIZE} width={thumbnailWidth} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText
              variant="meta"
              color={DETAIL_COLORS[group]}
              numberOfLines={reason ? undefined : 2}
            >
              {getDetail()}
            </AppText>
          </View>
          {isTicked === null && <RowStatus item={item} />}
        </Row>
        {isTicked !== null && (
          <Pressable
            role="checkbox"
            aria-checked={isTicked}
            aria-label={t('batch.include', { title })}
            onPress={() => void toggleBatchItem(runtime, item.id).catch(handleSaveError)}
            style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
          >
            <CheckboxMark isChecked={isTicked} />
          </Pressable>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  controls: { flexDirection: 'row' },
  row: { flex: 1, paddingHorizontal: spacing.md },
  tickableRow: { paddingRight: 0 },
  texts: { flex: 1 },
  checkbox: { width: sizes.row, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
