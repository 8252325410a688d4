import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { MissingPhoto } from '@/components/MissingPhoto';
import { PageSwitcher } from '@/components/PageThumbnail';
import { StackHeader } from '@/components/ScreenHeader';
import { StoredImage } from '@/components/StoredImage';
import { Tag } from '@/components/Tag';
import { useBottomInset } from '@/components/useBottomInset';
import { ZoomView } from '@/components/ZoomView';
import { type StackScreenProps, useStackNavigation } from '@/navigation/routes';
import { useLaterPages, usePagePhotos } from '@/state/usePages';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { RemovePageButton } from './RemovePageButton';

function ZoomablePhoto({ imagePath }: { imagePath: string }): ReactNode {
  const { t } = useTranslation();
  const [isMissing, setIsMissing] = useState(false);
  if (isMissing) return <MissingPhoto color="onCamera" />;
  return (
    <ZoomView>
      <StoredImage
        path={imagePath}
        alt={t('result.photo')}
        contentFit="contain"
        allowDownscaling={false}
        onError={() => setIsMissing(true)}
        style={StyleSheet.absoluteFill}
      />
    </ZoomView>
  );
}

type PhotoViewerProps = {
  imagePath?: string;
  title?: ReactNode;
  button?: ReactNode;
  footer?: ReactNode;
};

function PhotoViewer({ imagePath, title, button, footer }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  const bottom = useBottomInset();
  const navigation = useStackNavigation();
  const closeButton = (
    <IconButton
      icon="xmark"
      label={t('common.close')}
      variant="camera"
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {imagePath && <ZoomablePhoto key={imagePath} imagePath={imagePath} />}
      <View style={[styles.overlay, { top }]}>
        <StackHeader left={closeButton} center={title} right={button} />
      </View>
      <View style={[styles.overlay, { bottom }]}>{footer}</View>
    </View>
  );
}

function CaptureViewer({ captureId, pageId }: { captureId: string; pageId?: string }): ReactNode {
  const { t } = useTranslation();
  const photos = usePagePhotos(captureId);
  const pageCount = 1 + (useLaterPages(captureId)?.length ?? 0);
  const [selectedId, setSelectedId] = useState(pageId);
  const photo = photos.find(({ id }) => id === selectedId) ?? photos[0];
  if (!photo || pageCount === 1) return <PhotoViewer imagePath={photo?.imagePath} />;

  const { id, imagePath, pageNumber } = photo;
  return (
    <PhotoViewer
      imagePath={imagePath}
      title={
        <Tag
          variant="camera"
          label={t('pages.position', { number: pageNumber, count: pageCount })}
        />
      }
      button={id !== captureId && <RemovePageButton pageId={id} pageNumber={pageNumber} />}
      footer={<PageSwitcher photos={photos} selectedId={id} onSelect={setSelectedId} />}
    />
  );
}

export function PhotoScreen({ route: { params } }: StackScreenProps<'Photo'>): ReactNode {
  return 'captureId' in params ? <CaptureViewer {...params} /> : <PhotoViewer {...params} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.photoViewerBackground },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
}));
