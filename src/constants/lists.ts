/** The rows that fit below a list's header. Later rows render after the first frame. */
export const INITIAL_ROW_COUNT = 6;

/** The visible viewport and two on each side. */
export const RENDERED_VIEWPORT_COUNT = 5;
