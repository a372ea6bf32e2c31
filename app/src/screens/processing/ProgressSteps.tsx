import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DividedList } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { Panel } from '../../components/Panel';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';

const MARKER_SIZE = 28;

interface StepProps {
  label: string;
  status: 'done' | 'in progress' | 'waiting';
  note?: string;
}

function Step({ label, status, note }: StepProps) {
  return (
    <View style={[layout.row, styles.step]}>
      <View
        accessible
        role="img"
        aria-label={status}
        style={[layout.centered, styles.marker]}>
        {status === 'done' && (
          <IconCircle icon="check" background="mint" size={MARKER_SIZE} />
        )}
        {status === 'in progress' && (
          <ActivityIndicator aria-hidden color={colors.ink} />
        )}
      </View>
      <View style={[layout.fill, layout.splitRow]}>
        <AppText
          variant="strong"
          color={status === 'waiting' ? 'secondary' : 'ink'}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondary">
          {note}
        </AppText>
      </View>
    </View>
  );
}

export function ProgressSteps({
  isUploaded,
  uploadFraction,
}: {
  isUploaded: boolean;
  uploadFraction: number;
}) {
  return (
    <Panel isList>
      <DividedList>
        <Step
          label="Preparing the photo"
          status="done"
          note="Location removed"
        />
        <Step
          label="Uploading"
          status={isUploaded ? 'done' : 'in progress'}
          note={`${Math.floor(uploadFraction * 100)}%`}
        />
        <Step
          label="Identifying and valuing"
          status={isUploaded ? 'in progress' : 'waiting'}
        />
      </DividedList>
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: space.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.pill,
  },
});
