import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { spacing } from '@/theme/metrics';

const TOPICS = [
  { key: 'check', icon: 'shieldCheck', tone: 'green' },
  { key: 'upload', icon: 'shareIos', tone: 'blue' },
  { key: 'server', icon: 'globe', tone: 'violet' },
  { key: 'purpose', icon: 'lock', tone: 'pink' },
  { key: 'reports', icon: 'bug', tone: 'amber' },
  { key: 'android', icon: 'smartphoneDevice', tone: 'neutral' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader />}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="screenTitle" style={styles.title}>
          {t('settings.photoHandling.title')}
        </AppText>
        {TOPICS.map(({ key, icon, tone }) => (
          <Card key={key} style={styles.topic}>
            <View style={styles.topicHeading}>
              <IconTile icon={icon} tone={tone} />
              <AppText role="heading" variant="bodyStrong">
                {t(`settings.photoHandling.${key}.title`)}
              </AppText>
            </View>
            <AppText variant="small" color="textSecondary">
              {t(`settings.photoHandling.${key}.body`)}
            </AppText>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  title: { marginVertical: spacing.xs },
  topic: { gap: spacing.sm, padding: spacing.lg },
  topicHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
