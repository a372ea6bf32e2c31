import { act, renderHook } from '@testing-library/react-native';
import { useSelection } from './useSelection';

test('an item that leaves the list is no longer selected', () => {
  const { result, rerender } = renderHook(useSelection, {
    initialProps: [{ id: 'kept' }, { id: 'moved' }],
  });
  act(() => result.current.selectIds(['kept', 'moved']));

  rerender([{ id: 'kept' }]);

  expect(result.current.selectedIds).toEqual(new Set(['kept']));
});
