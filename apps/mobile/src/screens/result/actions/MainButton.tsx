import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { CardAction } from '@/domain/completedAction';
import { useStackNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';
import { ActionButton } from './ActionButton';
import { useCardActionState } from './useCardActions';

/** Offers the card's main action, and the next photo or the batch's review once that is done. */
export function MainButton({ type }: { type: CardAction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isDone = useCardActionState(type) === 'done';
  const isInBatchReview = useNavigationState(({ routes }) => routes.at(-2)?.name === 'BatchReview');
  // A phone can leave or forget a network at any time.
  const isRepeatable = type === 'joinWifi';

  return (
    <View style={styles.row}>
      {(!isDone || isRepeatable) && (
        <ActionButton type={type} variant={isDone ? 'outline' : 'primary'} style={styles.button} />
      )}
      {isDone && isInBatchReview && (
        <Button
          label={t('batch.backToReview')}
          icon="taskList"
          onPress={() => navigation.popTo('BatchReview')}
          style={styles.button}
        />
      )}
      {isDone && !isInBatchReview && (
        <Button
          label={t(`actions.nextSteps.${type}`, t('actions.nextPhoto'))}
          icon="camera"
          onPress={() => navigation.popTo('Tabs', { screen: 'Capture' })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
