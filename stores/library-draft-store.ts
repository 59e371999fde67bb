import { create } from 'zustand';

/** Keeps the name typed in the New library sheet while the sheet is closed or Plans is open. */
export const useLibraryDraftStore = create(() => ({ name: '' }));
