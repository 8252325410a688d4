import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TagPurpose } from '@/domain/tag';
import type { ForegroundColor } from '@/theme/useColors';
import { Icon } from './Icon';
import { TagSheet } from './sheets/TagSheet';
import { ValueRow } from './ValueRow';

const ICONS = { contact: 'group', expense: 'label' } as const;

type TagRowProps = {
  purpose: TagPurpose;
  value: string | null;
  iconColor?: ForegroundColor;
  onChange: (tag: string | null) => void;
};

/** A row of a card that shows a tag, and opens its sheet. */
export function TagRow({ iconColor, ...tagProps }: TagRowProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { purpose, value } = tagProps;
  return (
    <>
      <ValueRow
        icon={ICONS[purpose]}
        iconColor={iconColor}
        label={t(`tags.${purpose}.label`)}
        value={value ?? ''}
        placeholder={t(`tags.${purpose}.add`)}
        accessory={<Icon name={value ? 'editPencil' : 'plus'} size={18} color="textTertiary" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <TagSheet {...tagProps} onClose={() => setIsEditing(false)} />}
    </>
  );
}
