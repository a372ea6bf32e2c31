import {
  judgeAskingPrice,
  parseMoney,
  type AskingPriceVerdict,
  type Valuation,
} from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Panel } from '../../components/Panel';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layout';
import { fonts } from '../../styles/tokens';
import { getPriceError } from '../../utils/formInput';

const VERDICT_ICONS = {
  warning: 'triangle-exclamation',
  below: 'arrow-down',
  within: 'check',
  above: 'arrow-up',
} as const;

interface AskingPriceProps {
  text: string;
  valuation: Valuation;
  isPrintingConfirmed: boolean;
  onChangeText: (text: string) => void;
}

function getVerdictBadge(verdict: AskingPriceVerdict | null) {
  if (!verdict) return { icon: 'tag', label: 'Is the price fair?' } as const;
  const { position, tone, headline } = verdict;
  return { icon: VERDICT_ICONS[position], tone, label: headline };
}

export function AskingPricePanel({
  text,
  valuation,
  isPrintingConfirmed,
  onChangeText,
}: AskingPriceProps) {
  const [isEditing, setIsEditing] = useState(false);
  const price = parseMoney(text);
  const verdict =
    price.status === 'valid'
      ? judgeAskingPrice(price.cents, valuation, isPrintingConfirmed)
      : null;
  const badge = getVerdictBadge(verdict);
  useAnnouncement(verdict ? badge.label : undefined);
  return (
    <Panel style={layout.stack}>
      {/* Above the field, where the keyboard cannot cover it. */}
      <View style={layout.wrapRow}>
        <Badge {...badge} />
      </View>
      <TextField
        label="Asking price"
        note={verdict?.detail}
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
