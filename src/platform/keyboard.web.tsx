// A browser keeps the focused field visible by itself.
export { ScrollView as KeyboardScrollView, View as KeyboardInsetView } from 'react-native';
