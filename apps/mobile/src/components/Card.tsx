import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useHasLargeText } from './useHasLargeText';

/** Lines up with the text of a row that starts with an icon. */
const DEFAULT_DIVIDER_INSET = 48;

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function Divider({ inset = DEFAULT_DIVIDER_INSET }: { inset?: number }): ReactNode {
  // In large text, a row's value starts below its icon.
  const marginLeft = useHasLargeText() ? Math.min(inset, spacing.lg) : inset;
  return <View style={[useStyles().divider, { marginLeft }]} />;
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
  divider: { height: sizes.hairline, backgroundColor: colors.divider },
}));
