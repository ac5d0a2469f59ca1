import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { KeyboardScrollViewProps } from './keyboard';

// A browser keeps the focused field visible by itself.
export { View as KeyboardInsetView } from 'react-native';

/** In a browser `on-drag` blurs a search field at every scroll event, also when its list shrinks. */
export const LIST_KEYBOARD_PROPS = {};

/** Focusable, so that the arrow keys can scroll content that has no control. */
export function KeyboardScrollView({ bottomOffset, ...props }: KeyboardScrollViewProps): ReactNode {
  return <ScrollView tabIndex={0} {...props} />;
}
