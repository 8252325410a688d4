import isDeepEqual from 'fast-deep-equal';
import { type FunctionComponent, memo, type NamedExoticComponent } from 'react';

/**
 * Skips a render whose props are deeply equal. For the rows of a list: a refreshed query returns
 * a new object for each row that holds a `Date`. A function prop needs a stable identity.
 */
export function memoByValue<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, isDeepEqual);
}
