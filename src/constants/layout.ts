export const PAGE_PADDING = 16;
export const PHONE_TAB_BAR_HEIGHT = 62;
export const TABLET_TAB_BAR_HEIGHT = 50;
/** The least distance between a tab bar and the window's edge. */
export const TAB_BAR_MARGIN = 12;
/** Height of the fade under a screen's header. Scrolling content starts below it. */
export const HEADER_FADE_HEIGHT = 12;
export const TABLET_MIN_SIDE = 500;
