import { create } from 'zustand';

/** Counts open sheets, dialogs and menus, so that screen readers skip the screen behind them. */
export const useOverlayStore = create(() => ({ overlayCount: 0 }));

/** Returns the function to call when the overlay closes. */
export function registerOverlay(): () => void {
  addToOverlayCount(1);
  return () => addToOverlayCount(-1);
}

function addToOverlayCount(increment: number): void {
  useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount + increment }));
}
