import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { DeleteSheet } from '@/components/sheets/DeleteSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { useStackNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';
import { useCaptureId } from './CardContext';

export function MoreButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const captureId = useCaptureId();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openCamera(): void {
    closeSheet();
    navigation.popTo('Tabs', { screen: 'Capture' });
  }

  return (
    <>
      <IconButton
        icon="moreHoriz"
        strokeWidth={2.8}
        label={t('result.more.button')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet onClose={closeSheet}>
          <Card style={styles.menu}>
            <DividedList>
              <Row onPress={openCamera}>
                <Icon name="camera" />
                <View style={styles.texts}>
                  <AppText variant="bodyStrong">{t('common.retake')}</AppText>
                  <AppText variant="meta" color="textTertiary">
                    {t('result.more.retakeMessage')}
                  </AppText>
                </View>
              </Row>
              <Row onPress={() => setOpenSheet('delete')}>
                <Icon name="trash" color="errorText" />
                <AppText variant="bodyStrong" color="errorText">
                  {t('common.delete')}
                </AppText>
              </Row>
            </DividedList>
          </Card>
        </Sheet>
      )}
      {openSheet === 'delete' && <DeleteSheet type="capture" id={captureId} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: spacing.gutter, marginTop: spacing.xs },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
