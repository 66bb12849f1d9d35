// Gestures need no root view in a browser, so the library loads with the screens that use it.
export { View as GestureRoot } from 'react-native';
