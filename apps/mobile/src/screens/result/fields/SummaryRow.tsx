import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { ValueRow } from '@/components/ValueRow';
import type { IconName } from '@/theme/icons';
import { iconSizes } from '@/theme/metrics';
import { useCardTone } from '../card/CardContext';

type SummaryRowProps = {
  icon: IconName;
  label: string;
  /** What the collapsed rows hold. */
  values: string[];
  isExpanded: boolean;
  onPress: () => void;
};

/** A row that expands and collapses the rows below it. */
export function SummaryRow({
  icon,
  label,
  values,
  isExpanded,
  onPress,
}: SummaryRowProps): ReactNode {
  return (
    <ValueRow
      aria-expanded={isExpanded}
      icon={icon}
      iconColor={useCardTone()}
      label={label}
      placeholder={label}
      value={values.join(', ')}
      maxLineCount={1}
      accessory={
        <Icon
          name={isExpanded ? 'navArrowUp' : 'navArrowDown'}
          size={iconSizes.pill}
          color="textSecondary"
        />
      }
      onPress={onPress}
    />
  );
}
