import { ESTIMATE_DISCLAIMER } from '@foldline/contract';
import { AppText, type AppTextProps } from './AppText';

export function Disclaimer({
  color = 'secondary',
  align = 'center',
}: Pick<AppTextProps, 'color' | 'align'>) {
  return (
    <AppText variant="caption" color={color} align={align}>
      {ESTIMATE_DISCLAIMER}
    </AppText>
  );
}
