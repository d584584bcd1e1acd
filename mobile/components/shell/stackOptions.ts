import { colors } from '../../lib/theme';

export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

/** Slides up like a modal but stays a card, because iOS shows a native modal above the app's sheets and toasts. */
export const FORM_SCREEN_OPTIONS = { animation: 'slide_from_bottom' } as const;
