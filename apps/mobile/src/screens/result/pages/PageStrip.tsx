import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PageThumbnail } from '@/components/PageThumbnail';
import { Spinner } from '@/components/ProgressRing';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { Capture } from '@/domain/capture';
import { canDisplayPhoto } from '@/domain/captureState';
import { getPageStatus, type PageStatus } from '@/domain/pages/pageStatus';
import { spacing } from '@/theme/metrics';
import { useCard } from '../card/CardContext';
import { AddPageButton } from './AddPageButton';
import { STATUS_APPEARANCES } from './PageNotice';

const BADGE_ICON_SIZE = 14;
/** With more later pages, the button's label does not fit on a narrow phone. */
const MAX_LABELLED_PAGE_COUNT = 2;

function StatusBadge({ status }: { status: PageStatus }): ReactNode {
  if (status === 'reading') return <Spinner size={BADGE_ICON_SIZE} color="textPrimary" />;
  const { icon } = STATUS_APPEARANCES[status];
  return <Icon name={icon} size={BADGE_ICON_SIZE} color="warningText" strokeWidth={2.2} />;
}

type PageStripProps = { laterPages: Capture[]; onOpen: (page?: Capture) => void };

/** `onOpen` receives no page for the first one. */
export function PageStrip({ laterPages, onOpen }: PageStripProps): ReactNode {
  const firstImagePath = useCard(({ state, imagePath }) =>
    canDisplayPhoto(state) ? imagePath : null,
  );
  const isCrowded = useHasLargeText() || laterPages.length > MAX_LABELLED_PAGE_COUNT;
  return (
    <View style={styles.strip}>
      <PageThumbnail pageNumber={1} imagePath={firstImagePath} onPress={() => onOpen()} />
      {laterPages.map((page, index) => {
        const status = getPageStatus(page);
        return (
          <PageThumbnail
            key={page.id}
            pageNumber={index + 2}
            imagePath={canDisplayPhoto(page.state) ? page.imagePath : null}
            badge={status && <StatusBadge status={status} />}
            onPress={() => onOpen(page)}
          />
        );
      })}
      <AddPageButton variant="row" hidesLabel={isCrowded} />
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', gap: spacing.sm } });
