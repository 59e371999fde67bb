import { create } from 'zustand';

/** Progress from 0 to 1, by document identifier. Only the affected row re-renders. */
export const useImportProgressStore = create<Record<string, number | undefined>>(() => ({}));
