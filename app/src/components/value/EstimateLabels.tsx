import {
  INSUFFICIENT_DATA_LABEL,
  MODEL_ESTIMATE_LABEL,
  SAMPLE_DATA_LABEL,
  type Estimate,
} from '@foldline/contract';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { Badge } from '../Badge';

interface ThinDataLabelsProps {
  estimate: Estimate | null;
  /** The sentence on what the price model used. */
  basis?: string | null;
}

/** Explains a missing or modelled value. Draws nothing for one from comps. */
export function ThinDataLabels({ estimate, basis }: ThinDataLabelsProps) {
  if (estimate?.method === 'comps') return null;
  const explanation = estimate
    ? basis
    : 'We hold too few sales like this one to put a number on it. A saved poster is checked again every night.';
  return (
    <View style={layout.stack}>
      <View style={layout.wrapRow}>
        <Badge
          tone="caution"
          icon="triangle-exclamation"
          label={INSUFFICIENT_DATA_LABEL}
        />
        {estimate && (
          <Badge
            tone="info"
            icon="wand-magic-sparkles"
            label={MODEL_ESTIMATE_LABEL}
          />
        )}
      </View>
      {explanation ? (
        <AppText variant="detail" color="secondary">
          {explanation}
        </AppText>
      ) : null}
    </View>
  );
}

export function SampleCaption({ estimate }: { estimate: Estimate | null }) {
  if (!estimate?.isSample) return null;
  return (
    <AppText variant="caption" color="secondary">
      {SAMPLE_DATA_LABEL}
    </AppText>
  );
}
