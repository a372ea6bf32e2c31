import {
  MODEL_ESTIMATE_LABEL,
  SAMPLE_DATA_LABEL,
  type Estimate,
} from '@foldline/contract';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { Badge } from '../Badge';

/** Marks an estimate of the price model, with the sentence on what it used. */
export function ModelEstimateNote({ basis }: { basis?: string | null }) {
  return (
    <View style={layout.stack}>
      <View style={layout.wrapRow}>
        <Badge
          tone="info"
          icon="wand-magic-sparkles"
          label={MODEL_ESTIMATE_LABEL}
        />
      </View>
      {basis ? (
        <AppText variant="detail" color="secondary">
          {basis}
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
