import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import appIcon from '../../assets/illustrations/app-icon.svg';
import cameraDenied from '../../assets/illustrations/camera-denied.svg';
import expensesEmpty from '../../assets/illustrations/expenses-empty.svg';
import historyEmpty from '../../assets/illustrations/history-empty.svg';
import sensitiveBlocked from '../../assets/illustrations/sensitive-blocked.svg';
import sensitiveUnsure from '../../assets/illustrations/sensitive-unsure.svg';
import upgrade from '../../assets/illustrations/upgrade.svg';

const ILLUSTRATIONS = {
  appIcon,
  cameraDenied,
  expensesEmpty,
  historyEmpty,
  sensitiveBlocked,
  sensitiveUnsure,
  upgrade,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

type IllustrationProps = { name: IllustrationName; height: number };

/** Centers the drawing in the width of its parent. */
export function Illustration({ name, height }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden style={{ alignSelf: 'stretch', height }}>
      <SvgXml xml={ILLUSTRATIONS[name]} width="100%" height="100%" />
    </View>
  );
}
