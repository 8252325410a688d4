import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';

/** The small button for secondary actions and filters. */
export function Pill(props: ButtonProps): ReactNode {
  return <Button variant="surface" size="pill" {...props} />;
}
