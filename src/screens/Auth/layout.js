/** Below this window height, the sign-in and PIN screens shrink so that they fit without scrolling. */
export const COMPACT_HEIGHT = 780;
