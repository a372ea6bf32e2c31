import { formatCount, type AppliedImport } from '@foldline/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { StateMessage } from '../../components/StateMessage';
import { TopBar } from '../../components/TopBar';
import { PostersToCheck } from '../../components/value/PostersToCheck';
import { useGoBack } from '../../navigation/useGoBack';
import { layout } from '../../styles/layout';
import { FileCard } from './FileCard';
import { UndoImportDialog } from './UndoImportDialog';

interface ImportResultProps {
  appliedImport: AppliedImport;
  onUndone: () => void;
}

export function ImportResult({ appliedImport, onUndone }: ImportResultProps) {
  const goBack = useGoBack();
  const [isUndoing, setIsUndoing] = useState(false);
  const { addedCount } = appliedImport;
  return (
    <FormScreen
      topBar={<TopBar exit="close" title="Import a spreadsheet" />}
      footer={
        <View style={layout.row}>
          <Button
            variant="secondary"
            icon="rotate-left"
            label="Undo"
            onPress={() => setIsUndoing(true)}
          />
          <Button
            label="See your posters"
            onPress={goBack}
            style={layout.fill}
          />
        </View>
      }>
      <StateMessage
        icon="check"
        iconBackground="mint"
        title={`${formatCount(addedCount, 'poster')} imported`}
        message="A row that names no printing is valued as an original until you check it. To undo this later, open Import again."
      />
      <FileCard file={appliedImport} posterCount={addedCount} />
      <PostersToCheck />
      {isUndoing && (
        <UndoImportDialog
          appliedImport={appliedImport}
          onUndone={onUndone}
          onCancel={() => setIsUndoing(false)}
        />
      )}
    </FormScreen>
  );
}
