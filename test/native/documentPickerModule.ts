import { NativeModules } from 'react-native';

/** The native side of @react-native-documents/picker. Import it before the library. */
export const documentPickerModule = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
};

NativeModules.RNDocumentPicker = documentPickerModule;
