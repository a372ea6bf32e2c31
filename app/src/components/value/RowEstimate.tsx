import type { Estimate } from '@foldline/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEstimatedValue } from '../../utils/labels';
import { AppText } from '../AppText';
import { SampleCaption } from './EstimateLabels';

interface RowEstimateProps {
  estimate: Estimate | null;
  align?: 'flex-start' | 'flex-end';
  children?: ReactNode;
}

/** A list's value, marked when it is not from real comps. */
export function RowEstimate({
  estimate,
  align = 'flex-end',
  children,
}: RowEstimateProps) {
  if (!estimate) {
    return (
      <AppText variant="detail" color="secondary">
        Unvalued
      </AppText>
    );
  }
  return (
    <View style={[styles.column, { alignItems: align }]}>
      <AppText variant="label">
        {formatEstimatedValue(estimate.fairCents, estimate)}
      </AppText>
      {estimate.method === 'model' && (
        <AppText variant="badge" color="violet">
          AI estimate
        </AppText>
      )}
      {children}
      <SampleCaption estimate={estimate} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: 2 } });
