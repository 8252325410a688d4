import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { CurrencySheet } from '@/components/sheets/CurrencySheet';
import { LanguageSheet } from '@/components/sheets/LanguageSheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Settings } from '@/domain/settings';
import { getLanguageName } from '@/i18n/languageNames';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { useSettings } from '@/state/useSettings';
import { spacing } from '@/theme/metrics';
import { ClearDataCard } from './ClearDataCard';
import { PlanCard } from './PlanCard';
import { SettingRow, SettingsSection } from './SettingRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const handleSaveError = useSaveErrorHandler();
  const settings = useSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'currency' | null>(null);

  function saveSettings(changes: Partial<Settings>): void {
    runtime.settings.saveState(changes).catch(handleSaveError);
  }

  return (
    <Screen header={<TabHeader title={t('common.tabs.Settings')} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <PlanCard />
        <SettingsSection title={t('settings.preferences')}>
          <SettingRow
            icon="translate"
            tone="blue"
            label={t('settings.targetLanguage')}
            value={getLanguageName(settings.targetLang)}
            onPress={() => setOpenSheet('language')}
          />
          <SettingRow
            icon="coins"
            tone="green"
            label={t('settings.homeCurrency')}
            value={settings.homeCurrency}
            onPress={() => setOpenSheet('currency')}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.privacy')}>
          <SwitchRow
            leading={<IconTile icon="bug" tone="amber" />}
            label={t('settings.crashReports')}
            description={t('settings.crashReportsDetail')}
            isOn={settings.crashReports}
            onChange={(crashReports) => saveSettings({ crashReports })}
          />
          <SettingRow
            icon="lock"
            tone="violet"
            label={t('settings.photoHandling.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </SettingsSection>
        <ClearDataCard />
        <AppText variant="caption" color="textTertiary" align="center">
          {t('settings.version', { version: runtime.services.appVersion })}
        </AppText>
      </ScrollView>

      {openSheet === 'language' && (
        <LanguageSheet
          title={t('settings.targetLanguage')}
          selectedValue={settings.targetLang}
          onSelect={(targetLang) => saveSettings({ targetLang })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          title={t('settings.homeCurrency')}
          selectedValue={settings.homeCurrency}
          onSelect={(homeCurrency) => saveSettings({ homeCurrency })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
