import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser keeps the focused field visible by itself.
export { View as KeyboardInsetView } from 'react-native';

/** Focusable, so that the arrow keys can scroll content that has no control. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  return <ScrollView tabIndex={0} {...props} />;
}
