import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CaptureThumbnail } from '@/components/CaptureThumbnail';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { toLocalDate, toLocalDateTime } from '@/domain/localTime';
import { formatRelativeDay } from '@/i18n/dayText';
import { formatTime } from '@/i18n/formatters';
import { useStackNavigation } from '@/navigation/routes';
import { useCapture } from '@/state/useCapture';
import { useClock } from '@/state/useClock';
import { iconSizes, sizes, spacing } from '@/theme/metrics';

export function SourceCaptureRow({ captureId }: { captureId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useClock(toLocalDate);
  const capture = useCapture(captureId, (storedCapture) => storedCapture);
  if (!capture) return null;

  const day = formatRelativeDay(toLocalDate(capture.createdAt), today);
  const time = formatTime(toLocalDateTime(capture.createdAt));
  return (
    <Card>
      <Row onPress={() => navigation.navigate('Result', { captureId })} style={styles.row}>
        <CaptureThumbnail capture={capture} size={sizes.inlineThumbnail} />
        <View style={styles.texts}>
          <AppText variant="caption" color="textTertiary">
            {t('common.fromCapture')}
          </AppText>
          <AppText variant="bodyStrong">
            {t(`kinds.${capture.kind}.name`)} · {day}, {time}
          </AppText>
        </View>
        <Icon name="navArrowRight" size={iconSizes.pill} color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
