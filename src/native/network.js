import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // isConnected is null while unknown, and requests should then be attempted.
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};
