import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 780;

/** Whether the sign-in and PIN screens must shrink to fit the window without scrolling. */
export function useIsCompact() {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
