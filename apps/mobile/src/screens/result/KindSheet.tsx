import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaptureKind } from '@/api/generated';
import { zCaptureKind } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ScalePressable } from '@/components/ScalePressable';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { useHasLargeText } from '@/components/useHasLargeText';
import { getKindAppearance } from '@/theme/kindAppearance';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

type KindSheetProps = {
  message: string;
  selectedKind: CaptureKind | null;
  /** Called after `onClose`, unless the kind is already selected. */
  onSelect: (kind: CaptureKind) => void;
  onClose: () => void;
};

export function KindSheet({ message, selectedKind, onSelect, onClose }: KindSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  function selectKind(kind: CaptureKind): void {
    onClose();
    if (kind !== selectedKind) onSelect(kind);
  }

  return (
    <PromptSheet title={t('result.kind.title')} message={message} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        {zCaptureKind.options.map((kind) => (
          <ScalePressable
            key={kind}
            role="radio"
            aria-checked={kind === selectedKind}
            onPress={() => selectKind(kind)}
            style={[
              styles.option,
              hasLargeText && styles.fullWidthOption,
              kind === selectedKind && styles.selectedOption,
            ]}
          >
            <IconTile {...getKindAppearance(kind)} />
            <AppText variant="chip">{t(`kinds.${kind}.name`)}</AppText>
          </ScalePressable>
        ))}
      </View>
    </PromptSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.thumbnail,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  fullWidthOption: { flexBasis: '100%' },
  selectedOption: { borderColor: colors.primaryFill },
}));
