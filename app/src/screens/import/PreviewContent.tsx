import {
  assignColumns,
  KIND_LABELS,
  KINDS,
  type ImportOptions,
  type ImportPreview,
} from '@foldline/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { OptionField } from '../../components/OptionField';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ColumnList } from './ColumnList';
import { FileCard } from './FileCard';
import { FirstPoster } from './FirstPoster';

const KIND_OPTIONS = [
  {
    value: null,
    title: 'A mix',
    description: 'Foldline works it out for the titles that it knows',
  },
  ...KINDS.map(kind => ({ value: kind, title: KIND_LABELS[kind] })),
];
const DATE_ORDERS = [
  { value: 'mdy', label: 'Month first' },
  { value: 'dmy', label: 'Day first' },
] as const;

interface PreviewContentProps {
  preview: ImportPreview;
  /** May be newer than `preview`. */
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
  /** Follows the warnings. */
  children: ReactNode;
}

export function PreviewContent({
  preview,
  options,
  onChange,
  children,
}: PreviewContentProps) {
  const { sheetNames, warnings, firstPoster } = preview;
  const { sheetName, kind, dateOrder } = { ...preview, ...options };
  const columns = preview.columns.map((column, index) => ({
    ...column,
    ...options.columns?.[index],
  }));
  const hasKindColumn = columns.some(({ field }) => field === 'kind');
  return (
    <>
      <FileCard file={preview} posterCount={preview.rowCount} />
      {sheetNames.length > 1 && (
        <OptionField
          label="Sheet"
          options={sheetNames.map(name => ({ value: name, title: name }))}
          value={sheetName}
          onChange={name => onChange({ sheetName: name })}
        />
      )}
      {warnings.length > 0 && (
        <Banner
          icon="circle-info"
          tone="caution"
          message={warnings.join('\n\n')}
        />
      )}
      {children}
      {dateOrder && (
        <SegmentedControl
          label="Dates"
          segments={DATE_ORDERS}
          value={dateOrder}
          onChange={order => onChange({ ...options, dateOrder: order })}
        />
      )}
      <SectionTitle title="Check the columns" />
      {sheetName === preview.sheetName && (
        <ColumnList
          columns={columns}
          onChange={column =>
            onChange({ ...options, columns: assignColumns(columns, [column]) })
          }
        />
      )}
      {firstPoster && <FirstPoster poster={firstPoster} />}
      <OptionField
        label="Kind of posters"
        note={hasKindColumn ? 'For rows that do not say' : undefined}
        options={KIND_OPTIONS}
        value={kind}
        onChange={value => onChange({ ...options, kind: value })}
      />
    </>
  );
}
