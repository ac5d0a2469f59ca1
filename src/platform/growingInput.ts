import type { TextStyle } from 'react-native';

/** Makes a multi-line `TextInput` as tall as its text, which it already is on a phone. */
export const GROWING_INPUT_STYLE: TextStyle = {};
