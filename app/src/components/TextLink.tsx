import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps
  extends TouchableProps, Pick<AppTextProps, 'variant' | 'color'> {
  label: string;
}

export function TextLink({
  label,
  variant = 'detail',
  color = 'secondary',
  ...touchableProps
}: TextLinkProps) {
  return (
    <Touchable {...touchableProps}>
      <AppText
        variant={variant}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { textDecorationLine: 'underline' },
});
