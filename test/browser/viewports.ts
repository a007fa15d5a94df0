export const PHONE_VIEWPORT = { width: 393, height: 852 };
export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
