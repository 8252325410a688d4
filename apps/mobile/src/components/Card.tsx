import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, shadows } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

/** Lines up with the text of a row that starts with an icon. */
const DEFAULT_DIVIDER_INSET = 48;

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function Divider({ inset = DEFAULT_DIVIDER_INSET }: { inset?: number }): ReactNode {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

/** Puts a divider between each two of its children. */
export function DividedList({
  inset,
  children,
}: {
  inset?: number;
  children: ReactNode;
}): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider inset={inset} />}
        {child}
      </Fragment>
    ));
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
