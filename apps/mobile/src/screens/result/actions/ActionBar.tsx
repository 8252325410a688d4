import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useStackNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';
import { useCaptureId, useCardEditor } from '../card/CardContext';
import { ActionButton } from './ActionButton';
import { MainButton } from './MainButton';
import { useCardActions } from './useCardActions';

/** The primary action and the pills that fit in one line with Ask. */
const ACTION_BAR_CAPACITY = { regular: 3, largeText: 2 };

function useActionBarCapacity(): number {
  return ACTION_BAR_CAPACITY[useHasLargeText() ? 'largeText' : 'regular'];
}

export function ActionBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const captureId = useCaptureId();
  const { setActivePath } = useCardEditor();
  const [primaryAction, ...secondaryActions] = useCardActions().slice(0, useActionBarCapacity());

  function openChat(): void {
    setActivePath(null);
    navigation.navigate('Chat', { captureId });
  }

  return (
    <View style={styles.bar}>
      {primaryAction && <MainButton key={primaryAction} type={primaryAction} />}
      <View style={styles.pills}>
        {secondaryActions.map((type) => (
          <ActionButton key={type} type={type} variant="surface" size="pill" style={styles.pill} />
        ))}
        <Pill icon="chatBubble" label={t('result.ask')} onPress={openChat} style={styles.pill} />
      </View>
    </View>
  );
}

/** The actions that do not fit in the bar, shown at the end of the card. */
export function FurtherActions(): ReactNode {
  const actions = useCardActions().slice(useActionBarCapacity());
  if (actions.length === 0) return null;
  return (
    <View style={styles.pills}>
      {actions.map((type) => (
        <ActionButton key={type} type={type} variant="surface" size="pill" style={styles.pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.itemGap },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
