import { formatCount } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplyEditsAgain, useDismissEdits } from '../hooks/useRejectedEdits';
import type { LostChange } from '../services/edits/lostChanges';
import type { RejectedEdit } from '../services/edits/rejectedEdits';
import { layout } from '../styles/layout';
import { colors, radius, space, tones, type Tone } from '../styles/tokens';
import { AppText } from './AppText';
import { ConfirmDialog } from './Dialog';
import { FeatureRow } from './FeatureRow';
import { Panel } from './Panel';
import { Pill } from './Pill';
import { PosterImage } from './PosterImage';
import { showErrorToast } from './Toast';

function Version(props: { caption: string; text: string; tone: Tone }) {
  const tone = tones[props.tone];
  return (
    <View
      style={[styles.version, { backgroundColor: colors[tone.background] }]}>
      <AppText variant="badge" color={tone.text}>
        {props.caption}
      </AppText>
      <AppText selectable variant="detail">
        {props.text}
      </AppText>
    </View>
  );
}

function Comparison({ label, text, currentText }: LostChange) {
  return (
    <View style={styles.comparison}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.versions}>
        <Version caption="Not saved" text={text} tone="caution" />
        {currentText !== undefined && (
          <Version caption="Kept" text={currentText} tone="neutral" />
        )}
      </View>
    </View>
  );
}

export function RejectedEditCard({ edit }: { edit: RejectedEdit }) {
  const applyAgain = useApplyEditsAgain();
  const dismiss = useDismissEdits();
  const [isConfirming, setIsConfirming] = useState(false);
  const { editIds, targetName, deletesPoster, imageKeys } = edit;
  const applyEdits = () =>
    applyAgain.mutate(editIds, { onError: showErrorToast });

  return (
    <Panel role="alert" style={layout.stack}>
      <FeatureRow
        icon="triangle-exclamation"
        background="cautionTint"
        title={`Your change to “${targetName}” was not saved`}
        description={edit.reason}
      />
      {edit.changes.map(change => (
        <Comparison key={change.label} {...change} />
      ))}
      {imageKeys.length > 0 && (
        <View style={layout.wrapRow}>
          {imageKeys.map(imageKey => (
            <PosterImage key={imageKey} imageKey={imageKey} width={48} />
          ))}
        </View>
      )}
      <View style={layout.wrapRow}>
        {edit.canApplyAgain &&
          (deletesPoster ? (
            <Pill
              icon="trash"
              label="Delete anyway"
              onPress={() => setIsConfirming(true)}
            />
          ) : (
            <Pill
              icon="rotate-right"
              label="Apply again"
              onPress={applyEdits}
            />
          ))}
        <Pill
          label={
            imageKeys.length > 0
              ? `Discard ${formatCount(imageKeys.length, 'photo')}`
              : 'Dismiss'
          }
          onPress={() => dismiss.mutate(editIds)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete “${targetName}”?`}
          message="Its photos and records are erased for good, with the changes from your other device."
          confirm={{
            label: 'Delete poster',
            variant: 'destructive',
            onPress: applyEdits,
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: space.xs },
  versions: { flexDirection: 'row', gap: space.sm },
  version: { flex: 1, padding: space.sm, borderRadius: radius.image },
});
