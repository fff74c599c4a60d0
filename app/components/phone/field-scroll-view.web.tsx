// A browser keeps the focused field in view itself.
export { ScrollView as FieldScrollView } from 'react-native';
