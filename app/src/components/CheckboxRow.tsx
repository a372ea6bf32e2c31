import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Decorative: the control around it carries the role and state. */
export function Checkbox({ isChecked }: { isChecked: boolean }) {
  return (
    <View style={[layout.centered, styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={12} color="white" />}
    </View>
  );
}

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={layout.row}>
      <Checkbox isChecked={isChecked} />
      <AppText variant="label" style={layout.fill}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.inactive,
  },
  checked: { borderColor: colors.ink, backgroundColor: colors.ink },
});
