/** The pixel size of the shared image. All story measurements are in these pixels. */
export const STORY_WIDTH_PX = 1080;
export const STORY_HEIGHT_PX = 1920;
export const STORY_MARGIN_PX = 88;

/** Story apps draw their own controls above and below these bounds. */
export const SAFE_TOP_PX = 220;
export const SAFE_BOTTOM_PX = 260;

export const MARK_SIZE_PX = 64;
