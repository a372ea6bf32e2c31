// Registers the native modules that the date picker requires on Android.
import { NativeModules } from 'react-native';

Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
