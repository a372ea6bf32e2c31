import { Platform, type ViewStyle } from 'react-native';
import { colors } from './tokens';

/** Android 9. Older versions ignore `boxShadow`. */
const MIN_BOX_SHADOW_API_LEVEL = 28;

/** The substitute is not `elevation`, which would also reorder the views. */
export function createShadow(boxShadow: string): ViewStyle {
  return Platform.OS === 'android' &&
    Platform.Version < MIN_BOX_SHADOW_API_LEVEL
    ? { outlineWidth: 1, outlineColor: colors.divider }
    : { boxShadow };
}

export const shadows = {
  panel: createShadow('0 2px 8px rgba(0, 0, 0, 0.1)'),
  raised: createShadow('0 8px 20px rgba(37, 34, 51, 0.24)'),
};
