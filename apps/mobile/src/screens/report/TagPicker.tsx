import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePill } from '@/components/ChoicePill';
import { ChoiceGroup } from './ChoiceGroup';

type TagPickerProps = {
  tags: string[];
  selectedTag: string | null;
  onSelect: (tag: string | null) => void;
};

export function TagPicker({ tags, selectedTag, onSelect }: TagPickerProps): ReactNode {
  const { t } = useTranslation();
  // The selected tag stays listed in a period that has no expense with it.
  const choices = [...new Set([null, ...tags, selectedTag])];
  if (choices.length === 1) return null;
  return (
    <ChoiceGroup label={t('report.tag.heading')}>
      {choices.map((tag) => (
        <ChoicePill
          key={tag ?? ''}
          size="chip"
          icon={tag === null ? undefined : 'label'}
          label={tag ?? t('report.tag.all')}
          isSelected={tag === selectedTag}
          onPress={() => onSelect(tag)}
        />
      ))}
    </ChoiceGroup>
  );
}
