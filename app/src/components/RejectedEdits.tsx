import { View } from 'react-native';
import {
  useApplyEditAgain,
  useDismissEdit,
  useRejectedEdits,
} from '../hooks/useRejectedEdits';
import { layout } from '../styles/layout';
import { AppText } from './AppText';
import { FeatureRow } from './FeatureRow';
import { Panel } from './Panel';
import { Pill } from './Pill';
import { showErrorToast } from './Toast';

/** Edits that the server did not take, with the text that would be lost. */
export function RejectedEdits({ targetId }: { targetId?: string }) {
  const edits = useRejectedEdits().filter(
    edit => targetId === undefined || edit.targetId === targetId,
  );
  const applyAgain = useApplyEditAgain();
  const dismiss = useDismissEdit();
  const callbacks = { onError: showErrorToast };

  return edits.map(edit => (
    <Panel key={edit.id} role="alert" style={layout.stack}>
      <FeatureRow
        icon="triangle-exclamation"
        background="cautionTint"
        title={`Your change to “${edit.targetName}” was not saved`}
        description={edit.reason}
      />
      {edit.changes.map(({ label, text }) => (
        <View key={label}>
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      <View style={layout.wrapRow}>
        {edit.canApplyAgain && (
          <Pill
            icon="rotate-right"
            label="Apply again"
            onPress={() => applyAgain.mutate(edit.id, callbacks)}
          />
        )}
        <Pill
          label="Dismiss"
          onPress={() => dismiss.mutate(edit.id, callbacks)}
        />
      </View>
    </Panel>
  ));
}
