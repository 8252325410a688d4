import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** The small heading above a group of rows or choices. */
export function GroupHeading(textProps: AppTextProps): ReactNode {
  return <AppText role="heading" variant="overline" color="textTertiary" {...textProps} />;
}
