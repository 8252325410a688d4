import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompletedActionTag } from '@/components/CompletedActionTag';
import { ScalePressable } from '@/components/ScalePressable';
import { TAG_HEIGHT } from '@/components/Tag';
import type { CardAction } from '@/domain/completedAction';
import { getHitSlop, spacing } from '@/theme/metrics';
import { useCard } from '../card/CardContext';
import { ActionPrompt } from './ActionPrompt';
import { useActionMutation } from './useActionMutation';
import { useDoneActions } from './useCardActions';

function DoneTag({ type }: { type: CardAction }): ReactNode {
  const { t } = useTranslation();
  const record = useCard((capture) => capture.completedActions[type]);
  // Running an action that is done opens its entry.
  const mutation = useActionMutation(type);
  const label = record?.effect ? t(`actions.effects.${record.effect}`) : t(`actions.${type}.tag`);
  const tag = <CompletedActionTag label={label} effect={record?.effect} />;
  if (!record?.targetId) return tag;

  return (
    <>
      <ScalePressable
        accessibilityHint={t(`actions.${type}.done`)}
        hitSlop={{ top: getHitSlop(TAG_HEIGHT), bottom: getHitSlop(TAG_HEIGHT) }}
        onPress={() => mutation.mutate(undefined)}
      >
        {tag}
      </ScalePressable>
      <ActionPrompt type={type} mutation={mutation} />
    </>
  );
}

/** One tag for each action whose entry matches the card. */
export function DoneTags(): ReactNode {
  const doneActions = useDoneActions();
  if (doneActions.length === 0) return null;
  return (
    <View style={styles.tags}>
      {doneActions.map((type) => (
        <DoneTag key={type} type={type} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
});
