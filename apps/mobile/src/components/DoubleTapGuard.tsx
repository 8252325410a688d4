import { type ReactNode, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Ignores touches just after it mounts. For controls that appear where another one was pressed,
 * so that the second tap of a double tap does not press them.
 */
export function DoubleTapGuard({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={[style, { pointerEvents: isEnabled ? 'auto' : 'none' }]}>{children}</View>;
}
