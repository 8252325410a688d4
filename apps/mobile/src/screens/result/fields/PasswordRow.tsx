import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { sizes } from '@/theme/metrics';
import { FieldRow } from './FieldRow';
import { useFieldDisplay } from './useFieldDisplay';

const MASKED_PASSWORD = '•'.repeat(12);

export function PasswordRow({ path }: { path: FieldPath }): ReactNode {
  const { t } = useTranslation();
  const { value } = useFieldDisplay(path);
  const [isVisible, setIsVisible] = useState(false);
  if (value === '') return <FieldRow path={path} />;

  return (
    <FieldRow
      path={path}
      value={isVisible ? value : MASKED_PASSWORD}
      extraButton={
        <IconButton
          icon={isVisible ? 'eyeClosed' : 'eye'}
          label={t(`result.password.${isVisible ? 'hide' : 'show'}`)}
          variant="plain"
          size={sizes.rowButton}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
