import NetInfo from '@react-native-community/netinfo';

// The default reachability probe polls a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

// An unknown state (null) counts as connected, so that the request decides.
const readConnection = (state) => state.isConnected !== false;

export const network = {
  // The cached state can remain "offline" after the app resumes.
  isConnected: async () => readConnection(await NetInfo.refresh()),
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(readConnection(state))),
};
