import { useLocalSearchParams } from 'expo-router';

/** The token of an invite or reset link. It is the link's fragment, which browsers send to no server. */
export function useLinkSecret(): string | undefined {
  return useLocalSearchParams<{ '#'?: string }>()['#'] || undefined;
}
