// A browser resizes the page for its keyboard. The phone's library does nothing there, at a cost.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const useIsKeyboardOpen = () => false;
