// Stand-ins for the parts of UI libraries that need a native runtime or layout.
/* global jest */
require('react-native-gesture-handler/jestSetup');

// React captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's own mock draws no footer and never calls `onClose`.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = require('react');
  function BottomSheet({ ref, onClose, footerComponent: Footer, children }) {
    useImperativeHandle(ref, () => ({ close: onClose, expand() {} }));
    return (
      <>
        {children}
        <Footer />
      </>
    );
  }
  return {
    ...require('@gorhom/bottom-sheet/mock'),
    __esModule: true,
    default: BottomSheet,
    BottomSheetFooter: ({ children }) => children,
  };
});

// The library's own setup loads CanvasKit for each test file.
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  Circle: 'Circle',
  Group: 'Group',
  Line: 'Line',
  Path: 'Path',
}));
