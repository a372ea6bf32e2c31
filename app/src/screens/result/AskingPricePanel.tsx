import { parseMoney, type Estimate } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Panel } from '../../components/Panel';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layout';
import { fonts } from '../../styles/tokens';
import {
  classifyAskingPrice,
  type PriceVerdict,
} from '../../utils/askingPrice';
import { getPriceError } from '../../utils/formInput';

const VERDICTS = {
  below: { label: 'Below the fair range', icon: 'arrow-down', tone: 'up' },
  within: { label: 'Within the fair range', icon: 'check', tone: 'up' },
  above: { label: 'Above the fair range', icon: 'arrow-up', tone: 'down' },
} as const;

interface AskingPriceProps {
  text: string;
  estimate: Estimate;
  isOriginalAssumed: boolean;
  onChangeText: (text: string) => void;
}

function getVerdictBadge(
  verdict: PriceVerdict | null,
  isOriginalAssumed: boolean,
) {
  if (!verdict) return { icon: 'tag', label: 'Is the price fair?' } as const;
  const badge = VERDICTS[verdict.position];
  return isOriginalAssumed
    ? ({
        ...badge,
        tone: 'caution',
        label: `${badge.label}, if original`,
      } as const)
    : badge;
}

export function AskingPricePanel({
  text,
  estimate,
  isOriginalAssumed,
  onChangeText,
}: AskingPriceProps) {
  const [isEditing, setIsEditing] = useState(false);
  const price = parseMoney(text);
  const verdict =
    price.status === 'valid'
      ? classifyAskingPrice(price.cents, estimate)
      : null;
  const badge = getVerdictBadge(verdict, isOriginalAssumed);
  useAnnouncement(verdict ? badge.label : undefined);
  return (
    <Panel style={layout.stack}>
      {/* Above the field, where the keyboard cannot cover it. */}
      <View style={layout.wrapRow}>
        <Badge {...badge} />
      </View>
      <TextField
        label="Asking price"
        note={verdict?.comparison}
        placeholder="What does the seller want?"
        inputMode="decimal"
        returnKeyType="done"
        value={text}
        // "1,2" is on its way to "1,200", so errors wait for the blur.
        error={isEditing ? undefined : getPriceError(price)}
        onChangeText={onChangeText}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setIsEditing(false)}
        inputStyle={text !== '' && styles.amount}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ amount: { fontFamily: fonts.bold } });
