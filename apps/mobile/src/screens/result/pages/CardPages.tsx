import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaptureKind } from '@/api/generated';
import { PhotoSourceSheet } from '@/components/sheets/PhotoSourceSheet';
import { type SensitiveDecision, SensitivePrompt } from '@/components/sheets/SensitivePrompt';
import { showToast } from '@/components/toast/toastStore';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { type Capture, isTextUnreadable } from '@/domain/capture';
import { canDisplayPhoto, isFlagged } from '@/domain/captureState';
import { getKindDefinition } from '@/domain/kinds/kindDefinitions';
import { canAddPage, MAX_PAGE_COUNT } from '@/domain/pages/cardPages';
import { useStackNavigation } from '@/navigation/routes';
import type { SourcePhoto } from '@/services/imaging';
import { useRuntime } from '@/state/RuntimeContext';
import { useLaterPages } from '@/state/usePages';
import { addPage } from '@/workflows/capture/addPage';
import { deleteCapture } from '@/workflows/capture/deleteCapture';
import { savePageTarget } from '@/workflows/capture/interruptedPage';
import { useCaptureId, useCard, useCardEditor } from '../card/CardContext';
import { KindPanel } from '../panels/KindPanel';
import { PageOfferContext } from './AddPageButton';
import { PageNotice } from './PageNotice';
import { PageStrip } from './PageStrip';

/** The card's panel, with the means to add, open and recover its pages. */
export function CardPages({ kind }: { kind: CaptureKind }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const handleSaveError = useSaveErrorHandler();
  const { setActivePath } = useCardEditor();
  const captureId = useCaptureId();
  const laterPages = useLaterPages(captureId) ?? [];
  const takesPage = useCard((card) => canAddPage(card, laterPages.length));
  // The panel of an unreadable photo has no room for the button.
  const hasStrip = useCard((card) => isTextUnreadable(card) && takesPage) || laterPages.length > 0;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [promptPageId, setPromptPageId] = useState<string | null>(null);

  const { mutate: submitPhoto } = useMutation({
    mutationFn: (photo: SourcePhoto) => addPage(runtime, captureId, photo),
    onSuccess(page) {
      if (page && isFlagged(page.state) && navigation.isFocused()) setPromptPageId(page.id);
    },
    onError: () => showToast({ type: 'error', message: t('capture.photoFailed') }),
  });

  function openSourceSheet(): void {
    setActivePath(null);
    setIsChoosingSource(true);
    savePageTarget(runtime, captureId).catch(runtime.reportError);
  }

  function closeSourceSheet(): void {
    setIsChoosingSource(false);
    savePageTarget(runtime, null).catch(runtime.reportError);
  }

  function openPage(page?: Capture): void {
    if (!page || canDisplayPhoto(page.state)) {
      navigation.navigate('Photo', { captureId, pageId: page?.id });
    } else if (isFlagged(page.state)) {
      setPromptPageId(page.id);
    }
  }

  function closePrompt(pageId: string, decision: SensitiveDecision): void {
    setPromptPageId(null);
    if (decision === 'retake')
      deleteCapture(runtime, pageId).then(openSourceSheet, handleSaveError);
  }

  const isBack = getKindDefinition(kind).addsPages === 'back' && laterPages.length === 0;
  const label = t(`pages.add.${isBack ? 'back' : 'page'}`);
  const offer = takesPage ? { label, onPress: openSourceSheet } : null;
  return (
    <>
      <PageOfferContext value={hasStrip ? null : offer}>
        <KindPanel kind={kind} />
      </PageOfferContext>
      <PageOfferContext value={offer}>
        {hasStrip && <PageStrip laterPages={laterPages} onOpen={openPage} />}
      </PageOfferContext>
      <PageNotice laterPages={laterPages} onReview={setPromptPageId} />
      {isChoosingSource && (
        <PhotoSourceSheet
          title={label}
          message={t('pages.addMessage', { count: MAX_PAGE_COUNT })}
          onPhoto={submitPhoto}
          onClose={closeSourceSheet}
        />
      )}
      {promptPageId && (
        <SensitivePrompt
          captureId={promptPageId}
          onClose={(decision) => closePrompt(promptPageId, decision)}
        />
      )}
    </>
  );
}
