import { MAX_TAG_COUNT } from '@foldline/contract';
import { useMemo } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Badge } from './Badge';
import { Field, fieldStyles } from './Field';
import { Pill } from './Pill';
import { Touchable } from './Touchable';
import { useRecords } from '../hooks/useRecords';
import { layout } from '../styles/layout';
import { colors, MAX_FONT_SCALE, sizes, space } from '../styles/tokens';
import { listTags } from '../utils/posterLists';

const MAX_SUGGESTION_COUNT = 4;

interface TagsFieldProps {
  tags: string[];
  draft: string;
  error?: string;
  onChange: (tags: string[], draft: string) => void;
}

export function TagsField({ tags, draft, error, onChange }: TagsFieldProps) {
  const posters = useRecords().data?.posters;
  const usedTags = useMemo(() => listTags(posters ?? []), [posters]);
  const suggestions = usedTags
    .filter(
      tag => !tags.includes(tag) && tag.includes(draft.trim().toLowerCase()),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTags(texts: string[], newDraft = '') {
    const newTags = texts
      .map(text => text.trim().toLowerCase())
      .filter(Boolean);
    onChange([...new Set([...tags, ...newTags])], newDraft);
  }

  /** A comma ends a tag, also in pasted text. */
  function changeDraft(text: string) {
    const parts = text.split(',');
    addTags(parts.slice(0, -1), parts.at(-1));
  }

  return (
    <Field
      label="Tags"
      note={`${tags.length} of ${MAX_TAG_COUNT}`}
      error={error}>
      <View
        style={[
          fieldStyles.box,
          styles.chips,
          error !== undefined && fieldStyles.invalid,
        ]}>
        {tags.map(tag => (
          <Touchable
            key={tag}
            aria-label={`Remove tag ${tag}`}
            onPress={() =>
              onChange(
                tags.filter(other => other !== tag),
                draft,
              )
            }
            style={layout.shrink}>
            <Badge tone="info" icon="xmark" label={tag} />
          </Touchable>
        ))}
        <TextInput
          aria-label="Add a tag"
          placeholder="Add a tag"
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoCapitalize="none"
          submitBehavior="submit"
          value={draft}
          onChangeText={changeDraft}
          onSubmitEditing={() => addTags([draft])}
          style={[fieldStyles.input, styles.input]}
        />
      </View>
      {suggestions.length > 0 && tags.length < MAX_TAG_COUNT && (
        <View style={styles.chips}>
          {suggestions.map(tag => (
            <Pill
              key={tag}
              icon="plus"
              label={tag}
              aria-label={`Add tag ${tag}`}
              onPress={() => addTags([tag])}
              style={layout.shrink}
            />
          ))}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: 0,
  },
  input: { flexGrow: 1, width: 96, minHeight: sizes.field },
});
