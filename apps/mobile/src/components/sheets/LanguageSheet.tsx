import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/i18n/apiErrorText';
import { getLanguageName, getNativeLanguageName } from '@/i18n/languageNames';
import { useIsOnline } from '@/state/useIsOnline';
import { useLanguages } from '@/state/useLanguages';
import { spacing } from '@/theme/metrics';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';
import { type Option, OptionSheet, type OptionSheetProps } from './OptionSheet';

const SKELETON_WIDTHS = ['46%', '58%', '38%', '52%', '44%'] as const;

type LanguageSheetProps = Omit<OptionSheetProps, 'options' | 'searchLabel' | 'placeholder'> & {
  /** Listed above the languages, such as automatic detection. */
  leadingOptions?: Option[];
};

function toLanguageOption(languageCode: string): Option {
  const label = getLanguageName(languageCode);
  const nativeName = getNativeLanguageName(languageCode);
  return { value: languageCode, label, description: nativeName === label ? undefined : nativeName };
}

/** Lists the languages that the server translates, by their English and native names. */
export function LanguageSheet({ leadingOptions = [], ...props }: LanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: languageCodes, error, refetch } = useLanguages();
  const languageOptions = (languageCodes ?? [])
    .map(toLanguageOption)
    .sort((first, second) => first.label.localeCompare(second.label));

  function renderPlaceholder(): ReactNode {
    if (!isOnline) {
      const message = t('liveTranslate.languages.offline');
      return <Notice icon="wifiOff" title={t('common.offline')} message={message} />;
    }
    if (error) {
      return (
        <>
          <Notice
            icon="warningCircle"
            title={t('liveTranslate.languages.failedTitle')}
            message={getErrorMessage(error, t('liveTranslate.languages.failedMessage'))}
          />
          <Button size="medium" label={t('common.retry')} onPress={() => void refetch()} />
        </>
      );
    }
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('liveTranslate.languages.loading')}
        style={styles.skeletons}
      >
        {SKELETON_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={spacing.xl} />
        ))}
      </View>
    );
  }

  return (
    <OptionSheet
      {...props}
      options={[...leadingOptions, ...languageOptions]}
      searchLabel={t('liveTranslate.languages.search')}
      placeholder={languageCodes ? undefined : renderPlaceholder()}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.xxl, padding: spacing.lg },
});
