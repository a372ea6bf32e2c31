import type { ImportColumn, ImportPreview } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { ListPanel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { FIELD_OPTIONS, getFieldLabel } from './fieldLabels';

interface ColumnListProps extends Pick<ImportPreview, 'columns'> {
  onChange: (column: ImportColumn) => void;
}

export function ColumnList({ columns, onChange }: ColumnListProps) {
  const [openHeader, setOpenHeader] = useState<string | null>(null);
  const openColumn = columns.find(({ header }) => header === openHeader);
  return (
    <>
      <ListPanel>
        {columns.map(({ header, field, example }) => (
          <Touchable
            key={header}
            aria-label={`${header}: ${getFieldLabel(field)}`}
            onPress={() => setOpenHeader(header)}
            style={[layout.row, styles.row]}>
            <View style={layout.fill}>
              <AppText variant="label" numberOfLines={2}>
                {header}
              </AppText>
              <AppText variant="caption" color="secondary" numberOfLines={1}>
                {example || 'Empty'}
              </AppText>
            </View>
            <View style={[layout.row, styles.field]}>
              <AppText
                variant="label"
                color={field ? 'ink' : 'secondary'}
                style={layout.shrink}>
                {getFieldLabel(field)}
              </AppText>
              <Icon name="chevron-down" size={11} />
            </View>
          </Touchable>
        ))}
      </ListPanel>
      {openColumn && (
        <OptionSheet
          title={openColumn.header}
          description={`What does this column hold? ${openColumn.example && `It starts with “${openColumn.example}”.`}`}
          options={FIELD_OPTIONS}
          selectedValue={openColumn.field}
          onSelect={field => onChange({ header: openColumn.header, field })}
          onClose={() => setOpenHeader(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  field: {
    gap: 6,
    maxWidth: '60%',
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.pill,
  },
});
