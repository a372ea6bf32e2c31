import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';

interface EmptySectionRowProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

export function EmptySectionRow({
  icon,
  title,
  description,
  onPress,
}: EmptySectionRowProps) {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}>
      <Panel style={layout.row}>
        <IconCircle icon={icon} background="lavenderTint" />
        <View style={layout.fill}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        </View>
        <Icon name="plus" size={14} color="secondary" />
      </Panel>
    </Touchable>
  );
}
