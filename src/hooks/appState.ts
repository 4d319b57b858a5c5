import { AppState } from 'react-native';

/**
 * Calls `listener` when the app returns from the background, with the time that it spent there.
 * iOS reports 'inactive' under a system prompt, which does not count as the background.
 */
export function subscribeToForeground(listener: (backgroundMs: number) => void): () => void {
  let backgroundSince = AppState.currentState === 'background' ? Date.now() : null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      backgroundSince ??= Date.now();
    } else if (state === 'active' && backgroundSince !== null) {
      const backgroundMs = Date.now() - backgroundSince;
      backgroundSince = null;
      listener(backgroundMs);
    }
  });
  return () => subscription.remove();
}
