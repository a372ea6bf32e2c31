import { parseMoney, type Estimate } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Panel } from '../../components/Panel';
import { TextField } from '../../components/TextField';
import { layout } from '../../styles/layout';
import { fonts } from '../../styles/tokens';
import { judgeAskingPrice } from '../../utils/askingPrice';
import { getPriceError } from '../../utils/formInput';

const VERDICTS = {
  below: { label: 'Below the fair range', icon: 'arrow-down', tone: 'up' },
  within: { label: 'Within the fair range', icon: 'check', tone: 'up' },
  above: { label: 'Above the fair range', icon: 'arrow-up', tone: 'down' },
} as const;

interface AskingPriceProps {
  estimate: Estimate;
  isOriginalAssumed: boolean;
}

function Verdict({
  askingCents,
  estimate,
  isOriginalAssumed,
}: AskingPriceProps & { askingCents: number }) {
  const { position, comparison } = judgeAskingPrice(askingCents, estimate);
  const { label, icon, tone } = VERDICTS[position];
  return (
    <View aria-live="polite" style={layout.wrapRow}>
      {isOriginalAssumed ? (
        <Badge icon={icon} tone="caution" label={`${label}, if original`} />
      ) : (
        <Badge icon={icon} tone={tone} label={label} />
      )}
      <AppText variant="caption" color="secondary">
        {comparison}
      </AppText>
    </View>
  );
}

export function AskingPricePanel(props: AskingPriceProps) {
  const [text, setText] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const price = parseMoney(text);
  return (
    <Panel style={layout.stack}>
      <TextField
        label="Asking price"
        placeholder="What does the seller want?"
        inputMode="decimal"
        returnKeyType="done"
        value={text}
        // "1,2" is on its way to "1,200", so errors wait for the blur.
        error={isEditing ? undefined : getPriceError(price)}
        onChangeText={setText}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setIsEditing(false)}
        inputStyle={text !== '' && styles.amount}
      />
      {price.status === 'valid' && (
        <Verdict askingCents={price.cents} {...props} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ amount: { fontFamily: fonts.bold } });
