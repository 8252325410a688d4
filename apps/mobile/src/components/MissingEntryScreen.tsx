import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { Screen } from './Screen';

/** Stands in for the screen of an entry while it loads, and closes it if the entry is deleted. */
export function MissingEntryScreen({ isDeleted }: { isDeleted: boolean }): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    // `goBack` closes the top screen, whichever screen calls it.
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);
  return <Screen>{null}</Screen>;
}
