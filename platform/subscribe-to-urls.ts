import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * Delivers, once, each opened URL that matches `pattern`, including one that arrived before the
 * subscription. Returns the unsubscribe function.
 */
export function subscribeToUrls(pattern: RegExp, listener: (url: string) => void): () => void {
  function handleUrl(url: string | null): void {
    if (url === null || !pattern.test(url)) return;
    // expo-linking retains the latest URL, which the next subscription would receive again.
    clearInitialURL();
    listener(url);
  }

  const subscription = addEventListener('url', (event) => handleUrl(event.url));
  handleUrl(getLinkingURL());
  return () => subscription.remove();
}
