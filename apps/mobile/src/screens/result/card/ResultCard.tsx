import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { Card } from '@/components/Card';
import { DeleteButton } from '@/components/DeleteButton';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { useBottomInset } from '@/components/useBottomInset';
import { useLayoutSize } from '@/components/useLayoutSize';
import { spacing } from '@/theme/metrics';
import { ActionBar, FurtherActions } from '../actions/ActionBar';
import { DoneTags } from '../actions/DoneTags';
import { ShareButton } from '../actions/ShareButton';
import { EditorToolbar } from '../editor/EditorToolbar';
import { FieldGroup } from '../fields/FieldGroup';
import { TitleField } from '../fields/TitleField';
import { ValueField } from '../fields/ValueField';
import { KindPanel } from '../panels/KindPanel';
import { useCaptureId, useCard } from './CardContext';
import { CardNotice } from './CardNotice';
import { CardScrollView } from './CardScrollView';
import { KindChip } from './KindChip';
import { TranslationCard } from './TranslationCard';

export function ResultCard(): ReactNode {
  const captureId = useCaptureId();
  const kind = useCard((capture) => capture.kind);
  const [actionBarSize, handleActionBarLayout] = useLayoutSize();
  const heightBelowToolbar = spacing.sm + (actionBarSize?.height ?? 0) + useBottomInset();
  if (!kind) return null;

  return (
    <Screen
      header={
        <StackHeader
          center={<KindChip kind={kind} />}
          right={
            <View style={{ flexDirection: 'row', gap: spacing.sm }}>
              <ShareButton />
              <DeleteButton type="capture" id={captureId} />
            </View>
          }
        />
      }
      footer={
        <View onLayout={handleActionBarLayout}>
          <ActionBar />
        </View>
      }
    >
      <CardScrollView key={kind}>
        <KindPanel kind={kind} />
        <TitleField kind={kind} />
        <DoneTags />
        <TranslationCard />
        <FieldGroup kind={kind} />
        <CardNotice />
        <Card>
          <ValueField path={{ fieldId: 'dueAt' }} />
        </Card>
        <FurtherActions />
      </CardScrollView>
      <KeyboardStickyView offset={{ opened: heightBelowToolbar }}>
        <EditorToolbar />
      </KeyboardStickyView>
    </Screen>
  );
}
