import { Platform } from 'react-native';

/** The store's own page for changing or cancelling a subscription. */
export const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';
