import type { ReactNode } from 'react';

import type { ToneName } from '@/theme/colors';
import type { ButtonProps } from './Button';
import { Pill } from './Pill';

type ChoicePillProps = Omit<ButtonProps, 'iconColor'> & {
  isSelected: boolean;
  /** The colour of the icon while the pill is not selected. */
  tone?: ToneName;
};

/** One option of a radio group. */
export function ChoicePill({
  isSelected,
  tone,
  variant = 'surface',
  ...pillProps
}: ChoicePillProps): ReactNode {
  return (
    <Pill
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'primary' : variant}
      iconColor={isSelected ? 'onPrimary' : tone}
      {...pillProps}
    />
  );
}
