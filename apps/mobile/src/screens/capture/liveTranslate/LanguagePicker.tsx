import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { LanguageSheet } from '@/components/sheets/LanguageSheet';
import { useHasLargeText } from '@/components/useHasLargeText';
import { getLanguageName } from '@/i18n/languageNames';
import type { LanguagePair } from '@/services/translator';
import { getHitSlop, iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const AUTOMATIC_DETECTION = 'auto';

type LanguagePickerProps = LanguagePair & {
  detectedLang: string | null;
  onChangeSource: (sourceLang: string | null) => void;
  onChangeTarget: (targetLang: string) => void;
};

/** One pill whose halves open the sheets for the source and the target language. */
export function LanguagePicker({
  sourceLang,
  targetLang,
  detectedLang,
  onChangeSource,
  onChangeTarget,
}: LanguagePickerProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'liveTranslate.languages' });
  const styles = useStyles();
  const labelVariant = useHasLargeText() ? 'headerLabel' : 'bodyStrong';
  const [openSheet, setOpenSheet] = useState<'source' | 'target' | null>(null);
  const displayedSourceLang = sourceLang ?? detectedLang;
  const sourceName = displayedSourceLang ? getLanguageName(displayedSourceLang) : t('automatic');
  const targetName = getLanguageName(targetLang);

  return (
    <View style={styles.pill}>
      <ScalePressable
        aria-label={t('sourceButton', { language: sourceName })}
        hitSlop={getHitSlop(sizes.headerButton)}
        onPress={() => setOpenSheet('source')}
        style={[styles.half, styles.sourceHalf]}
      >
        <AppText variant={labelVariant} color="onCamera" numberOfLines={1}>
          {sourceName}
        </AppText>
        <Icon name="arrowRight" size={iconSizes.pill} color="accentFill" strokeWidth={2.2} />
      </ScalePressable>
      <ScalePressable
        aria-label={t('targetButton', { language: targetName })}
        hitSlop={getHitSlop(sizes.headerButton)}
        onPress={() => setOpenSheet('target')}
        style={[styles.half, styles.targetHalf]}
      >
        <AppText variant={labelVariant} color="onCamera" numberOfLines={1}>
          {targetName}
        </AppText>
        <Icon name="navArrowDown" size={iconSizes.pill} color="onCamera" strokeWidth={2.2} />
      </ScalePressable>
      {openSheet === 'source' && (
        <LanguageSheet
          title={t('sourceTitle')}
          leadingOptions={[{ value: AUTOMATIC_DETECTION, label: t('detect') }]}
          selectedValue={sourceLang ?? AUTOMATIC_DETECTION}
          onSelect={(value) => onChangeSource(value === AUTOMATIC_DETECTION ? null : value)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'target' && (
        <LanguageSheet
          title={t('targetTitle')}
          selectedValue={targetLang}
          onSelect={onChangeTarget}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.cameraOverlay,
  },
  half: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    minHeight: sizes.headerButton,
  },
  sourceHalf: { paddingLeft: spacing.lg },
  targetHalf: { paddingLeft: spacing.sm, paddingRight: spacing.md },
}));
