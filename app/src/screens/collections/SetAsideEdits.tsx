import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FeatureRow } from '../../components/FeatureRow';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { showErrorToast } from '../../components/Toast';
import {
  useApplyEditAgain,
  useDismissEdit,
  useSetAsideEdits,
} from '../../hooks/useSetAsideEdits';
import { layout } from '../../styles/layout';

/** Edits that the server did not take, with the text that would be lost. */
export function SetAsideEdits({ targetId }: { targetId?: string }) {
  const edits = useSetAsideEdits().filter(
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
