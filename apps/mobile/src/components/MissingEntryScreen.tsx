import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { Screen } from './Screen';

/** Stands in for the screen of an entry while it loads, and closes it if the entry is deleted. */
export function MissingEntryScreen({ isDeleted }: { isDeleted: boolean }): ReactNode {
  const navigation = useNavigation();
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  return <Screen>{null}</Screen>;
}
