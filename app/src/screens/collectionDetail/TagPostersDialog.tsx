import { formatCount, type Poster } from '@foldline/contract';
import { difference } from 'es-toolkit';
import { useState } from 'react';
import { Dialog, DialogActions } from '../../components/Dialog';
import { TagsField } from '../../components/TagsField';
import { showToast } from '../../components/Toast';
import { useTagPosters } from '../../hooks/usePosters';
import { ignoreError } from '../../services/errors';
import { listTags } from '../../utils/posterLists';

interface TagPostersProps {
  posters: Poster[];
  onSaved: () => void;
  onCancel: () => void;
}

function TagPostersForm({ posters, onSaved, onCancel }: TagPostersProps) {
  const tagPosters = useTagPosters();
  const [commonTags] = useState(() =>
    listTags(posters).filter(tag =>
      posters.every(poster => poster.tags.includes(tag)),
    ),
  );
  const [input, setInput] = useState({ tags: commonTags, draft: '' });

  async function saveTags() {
    const draft = input.draft.trim().toLowerCase();
    const tags = draft ? [...input.tags, draft] : input.tags;
    await tagPosters.mutateAsync({
      posterIds: posters.map(poster => poster.id),
      addedTags: difference(tags, commonTags),
      removedTags: difference(commonTags, tags),
    });
    showToast('Tags saved');
    onSaved();
  }

  return (
    <>
      <TagsField
        {...input}
        error={tagPosters.error?.message}
        onChange={(tags, draft) => setInput({ tags, draft })}
      />
      <DialogActions
        confirm={{
          label: 'Save tags',
          isBusy: tagPosters.isPending,
          onPress: () => saveTags().catch(ignoreError),
        }}
        onCancel={onCancel}
      />
    </>
  );
}

/** Edits the tags that all of `posters` have in common. */
export function TagPostersDialog(props: TagPostersProps) {
  return (
    <Dialog
      title={`Tag ${formatCount(props.posters.length, 'poster')}`}
      message="Each poster keeps its other tags."
      onCancel={props.onCancel}>
      <TagPostersForm {...props} />
    </Dialog>
  );
}
