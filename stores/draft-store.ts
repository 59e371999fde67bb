import { create } from 'zustand';

/** Text that the user has typed but not submitted. It survives leaving the screen or the sheet. */
const useDraftStore = create<Record<string, string | undefined>>(() => ({}));

export function useDraft(draftKey: string): string {
  return useDraftStore((drafts) => drafts[draftKey] ?? '');
}

export function getDraft(draftKey: string): string {
  return useDraftStore.getState()[draftKey] ?? '';
}

export function setDraft(draftKey: string, text: string): void {
  useDraftStore.setState({ [draftKey]: text });
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}
