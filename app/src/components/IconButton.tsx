import { sizes } from '../styles/tokens';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable, type TouchableProps } from './Touchable';

const SURFACES = {
  page: { background: 'pill', color: 'ink' },
  gradient: { background: 'glass', color: 'ink' },
  photo: { background: 'darkGlass', color: 'white' },
} as const;
export type Surface = keyof typeof SURFACES;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** What lies behind the button. */
  surface?: Surface;
}

export function IconButton({
  icon,
  label,
  surface = 'page',
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <IconCircle icon={icon} size={sizes.touchTarget} {...SURFACES[surface]} />
    </Touchable>
  );
}
