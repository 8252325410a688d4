import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '../sheets/ConfirmSheet';

type DiscardChangesGuardProps = { isEnabled: boolean; onDiscard: () => void };

/** Asks before the screen closes: by a button, Android's back button or the iOS swipe. */
export function DiscardChangesGuard({ isEnabled, onDiscard }: DiscardChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    // A screen above this one can pop both, and a hidden screen cannot present a sheet.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      icon="editPencil"
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      isDestructive
      onConfirm={() => {
        onDiscard();
        navigation.dispatch({ ...blockedAction, source: route.key });
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
