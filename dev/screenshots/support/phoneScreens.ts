export interface PhoneScreen {
  viewport: { width: number; height: number };
  /** The status bar and the home indicator. */
  insets: { top: number; bottom: number };
}

export const LARGE_PHONE: PhoneScreen = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE: PhoneScreen = { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 16 } };
