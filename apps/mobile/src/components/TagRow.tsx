import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TagPurpose } from '@/domain/tag';
import { iconSizes } from '@/theme/metrics';
import { Icon } from './Icon';
import { TagSheet } from './sheets/TagSheet';
import { ValueRow, type ValueRowProps } from './ValueRow';

const ICONS = { contact: 'group', expense: 'label' } as const;

type TagRowProps = Pick<ValueRowProps, 'iconColor' | 'isLabelPersistent'> & {
  purpose: TagPurpose;
  value: string | null;
  onChange: (tag: string | null) => void;
};

/** A row of a card that shows a tag, and opens its sheet. */
export function TagRow({ purpose, value, onChange, ...rowProps }: TagRowProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ValueRow
        icon={ICONS[purpose]}
        label={t(`tags.${purpose}.label`)}
        value={value ?? ''}
        placeholder={t(`tags.${purpose}.add`)}
        accessory={<Icon name="editPencil" size={iconSizes.pill} color="textTertiary" />}
        onPress={() => setIsEditing(true)}
        {...rowProps}
      />
      {isEditing && (
        <TagSheet
          purpose={purpose}
          value={value}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
