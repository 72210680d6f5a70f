import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Calls `onChange(isOnline)` now and on each change. NetInfo reports null while it does not know yet. */
  subscribe(onChange) {
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onChange(isConnected !== false && isInternetReachable !== false),
    );
  },
};
