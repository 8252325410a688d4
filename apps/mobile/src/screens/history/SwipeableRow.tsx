import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { ScalePressable } from '@/components/ScalePressable';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const ROW_PADDING = (sizes.historyRow - sizes.historyThumbnail) / 2;
const DELETE_BUTTON_WIDTH = 76;

export type SwipeableRowRef = RefObject<SwipeableMethods | null>;

type SwipeableRowProps = {
  entryId: string;
  onPress: () => void;
  onDelete: () => void;
  /** Receives the row's handle, with which the list closes it when another row is swiped. */
  onSwipeStart: (row: SwipeableRowRef) => void;
  children: ReactNode;
};

/** A swipe to the left reveals Delete. Screen readers get it as an action of the row instead. */
export function SwipeableRow({
  entryId,
  onPress,
  onDelete,
  onSwipeStart,
  children,
}: SwipeableRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);

  // The list recycles an open row for another entry.
  useEffect(() => {
    swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [entryId]);

  function handleSwipeStart(): void {
    isSwipedRef.current = true;
    onSwipeStart(swipeableRef);
  }

  function handleClose(): void {
    isSwipedRef.current = false;
  }

  function handlePress(): void {
    if (!isSwipedRef.current) onPress();
  }

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={handleClose}
      renderRightActions={() => (
        <ScalePressable aria-hidden onPress={handleDelete} style={styles.deleteButton}>
          <Icon name="trash" color="errorText" />
          <AppText variant="tag" color="errorText">
            {t('common.delete')}
          </AppText>
        </ScalePressable>
      )}
    >
      <Row
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={handlePress}
        style={styles.row}
      >
        {children}
      </Row>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: spacing.md,
    minHeight: sizes.historyRow,
    paddingHorizontal: spacing.gutter,
    paddingVertical: ROW_PADDING,
    backgroundColor: colors.background,
  },
  deleteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: DELETE_BUTTON_WIDTH,
    marginVertical: ROW_PADDING,
    marginRight: spacing.gutter,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.errorTint,
  },
}));
