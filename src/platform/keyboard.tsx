import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Leaves room for the error text below the focused field. */
const FOCUSED_FIELD_OFFSET = 56;

/** Only iOS adjusts a list's insets, so on Android the keyboard must close to uncover the last rows. */
export const LIST_KEYBOARD_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'on-drag',
} satisfies ScrollViewProps;

export interface KeyboardScrollViewProps extends ScrollViewProps {
  /** The space to keep between the focused field and the keyboard. */
  bottomOffset?: number;
}

/** Scrolls the focused field clear of the keyboard. */
export function KeyboardScrollView(props: KeyboardScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

/** Shrinks by the keyboard's height. Its bottom edge must be the window's. */
export function KeyboardInsetView(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
