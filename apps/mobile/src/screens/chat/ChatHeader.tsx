import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CaptureThumbnail } from '@/components/CaptureThumbnail';
import { IconButton } from '@/components/IconButton';
import { BackButton } from '@/components/ScreenHeader';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { Capture } from '@/domain/capture';
import { getLanguageName } from '@/i18n/languageNames';
import { useRuntime } from '@/state/RuntimeContext';
import { useSettings } from '@/state/useSettings';
import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { getEntryTitle } from '@/workflows/actions/cardText';

function SpeakerToggle(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { speakAnswers } = useSettings();
  const handleSaveError = useSaveErrorHandler();
  return (
    <IconButton
      role="switch"
      aria-checked={speakAnswers}
      icon={speakAnswers ? 'soundHigh' : 'soundOff'}
      label={t('chat.speakAnswers')}
      onPress={() =>
        void settings.saveState({ speakAnswers: !speakAnswers }).catch(handleSaveError)
      }
    />
  );
}

export function ChatHeader({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const kind = t(`kinds.${capture.kind}.name`);
  return (
    <View style={styles.header}>
      <BackButton />
      {!hasLargeText && <CaptureThumbnail capture={capture} size={sizes.headerButton} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="section" numberOfLines={1}>
          {getEntryTitle(capture)}
        </AppText>
        <AppText
          variant={hasLargeText ? 'metaStrong' : 'meta'}
          color="textSecondary"
          numberOfLines={1}
        >
          {capture.sourceLang
            ? t('chat.subtitle', { kind, language: getLanguageName(capture.sourceLang) })
            : kind}
        </AppText>
      </View>
      <SpeakerToggle />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.itemGap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  texts: { flex: 1 },
}));
