import { Platform } from 'react-native';

export const isBrowser = Platform.OS === 'web';

/** Options are a query string: the page's own in a browser, and `EXPO_PUBLIC_DEV_OPTIONS` on a phone. */
export const devOptions = new URLSearchParams(
  (isBrowser && window.location.search) || process.env.EXPO_PUBLIC_DEV_OPTIONS,
);
