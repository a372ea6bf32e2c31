import { KIND_LABELS, KINDS, type Kind } from '@foldline/contract';
import { Field } from './Field';
import { SegmentedControl } from './SegmentedControl';

const SEGMENTS = KINDS.map(kind => ({ value: kind, label: KIND_LABELS[kind] }));

export function KindField({
  value,
  onChange,
}: {
  value: Kind;
  onChange: (kind: Kind) => void;
}) {
  return (
    <Field label="Kind">
      <SegmentedControl
        label="Kind"
        segments={SEGMENTS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
