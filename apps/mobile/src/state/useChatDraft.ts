import { create } from 'zustand';

const useDraftStore = create<Record<string, string>>(() => ({}));

/** Returns the unsent question about a capture, which is kept when its chat is closed. */
export function useChatDraft(captureId: string): [string, (draft: string) => void] {
  const draft = useDraftStore((draftsByCaptureId) => draftsByCaptureId[captureId] ?? '');
  return [draft, (newDraft) => useDraftStore.setState({ [captureId]: newDraft })];
}

export function appendToChatDraft(captureId: string, text: string): void {
  useDraftStore.setState((draftsByCaptureId) => ({
    [captureId]: `${draftsByCaptureId[captureId] ?? ''} ${text}`.trim(),
  }));
}
