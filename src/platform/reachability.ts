import NetInfo from '@react-native-community/netinfo';

/** NetInfo polls a Google address on iOS by default. Call this before its first subscriber. */
export function disableReachabilityPolling(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}
