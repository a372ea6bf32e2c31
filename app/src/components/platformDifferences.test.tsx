import BottomSheet from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { createShadow } from '../styles/shadows';
import { Figure } from './Figure';
import { Sheet } from './Sheet';

jest.mock('react-native-reanimated', () => ({
  ReduceMotion: { Never: 'never' },
  useReducedMotion: () => true,
}));
jest.mock('./Overlay', () => ({ Overlay: ({ children }) => children }));

test('a figure that shrinks to fit has no fixed line height', () => {
  render(<Figure>$12,345,678.00</Figure>);

  const { style } = screen.getByText('$12,345,678.00').props;

  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});

test('under reduced motion a sheet opens with a 1 ms animation', () => {
  render(<Sheet title="Sort" />);

  expect(screen.UNSAFE_getByType(BottomSheet).props).toMatchObject({
    overrideReduceMotion: ReduceMotion.Never,
    animationConfigs: { duration: 1 },
  });
});

if (Platform.OS === 'android') {
  test.each([
    [27, 'outlineWidth'],
    [28, 'boxShadow'],
  ])('at API level %i a shadow uses %s', (apiLevel, property) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(createShadow('0 2px 8px black')).toHaveProperty(property);
  });
}
