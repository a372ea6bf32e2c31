import {
  judgeAskingPrice,
  parseMoney,
  type Valuation,
} from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { fieldStyles } from '../../components/Field';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layout';
import { colors, fonts, MAX_FONT_SCALE, space } from '../../styles/tokens';
import { getPriceError } from '../../utils/formInput';

const VERDICT_ICONS = {
  warning: 'triangle-exclamation',
  below: 'arrow-down',
  within: 'check',
  above: 'arrow-up',
} as const;

interface AskingPriceRowProps {
  text: string;
  valuation: Valuation;
  isPrintingConfirmed: boolean;
  onChangeText: (text: string) => void;
}

export function AskingPriceRow({
  text,
  valuation,
  isPrintingConfirmed,
  onChangeText,
}: AskingPriceRowProps) {
  const [isEditing, setIsEditing] = useState(false);
  const price = parseMoney(text);
  const verdict =
    price.status === 'valid'
      ? judgeAskingPrice(price.cents, valuation, isPrintingConfirmed)
      : null;
  // "1,2" is on its way to "1,200", so errors wait for the blur.
  const error = isEditing ? undefined : getPriceError(price);
  const hint = valuation.verdictInterval
    ? 'Type the seller’s price to see if it is fair.'
    : 'We need a sale to judge a price by.';
  useAnnouncement(error ?? verdict?.headline);

  return (
    <View style={layout.row}>
      <TextInput
        aria-label="Asking price"
        placeholder="Asking price"
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        inputMode="decimal"
        returnKeyType="done"
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setIsEditing(false)}
        style={[
          fieldStyles.box,
          fieldStyles.input,
          styles.input,
          text !== '' && styles.amount,
          error !== undefined && fieldStyles.invalid,
        ]}
      />
      <View style={styles.verdict}>
        {verdict && (
          <Badge
            tone={verdict.tone}
            icon={VERDICT_ICONS[verdict.position]}
            label={verdict.headline}
          />
        )}
        <AppText variant="caption" color={error ? 'down' : 'secondary'}>
          {error ?? verdict?.detail ?? hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { width: 118, paddingHorizontal: space.md },
  amount: { fontFamily: fonts.bold },
  verdict: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
