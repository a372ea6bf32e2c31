import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Light status bar icons for as long as a dark screen has the focus. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
