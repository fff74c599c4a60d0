// A browser makes the room itself, by resizing the page.
export { View as KeyboardRoom } from 'react-native';
