import { useState } from 'react';
import { Badge, CardList, Icon, IconTile, ListRow, Notice, OptionSheet } from '../../components/ui';
import { assignColumn, IMPORT_FIELDS } from '../../domain/horseImport/columns';
import { listMissingFields } from '../../domain/horseImport/parseRow';
import { formatCount, joinNames } from '../../domain/text/format';

const FIELD_OPTIONS = [
  { value: null, label: 'Don’t import' },
  ...Object.entries(IMPORT_FIELDS).map(([value, { label }]) => ({ value, label })),
];

function listColumns({ headings, dataRows, columnFields }) {
  return headings
    .map((heading, index) => ({
      index,
      heading,
      title: heading || `Column ${index + 1}`,
      field: columnFields[index],
      example: dataRows.find(({ cells }) => cells[index])?.cells[index],
    }))
    .filter(({ heading, example }) => heading || example);
}

/** Shows which field each column fills, and lets the user correct it. */
export function ColumnsCard({ table, onChange }) {
  const missingFields = listMissingFields(table.columnFields);
  const [isExpanded, setIsExpanded] = useState(missingFields.length > 0);
  const [editedColumn, setEditedColumn] = useState(null);
  const columns = listColumns(table);
  const unmatchedTitles = columns.filter(({ field }) => !field).map(({ title }) => title);

  return (
    <>
      {missingFields.length > 0 && (
        <Notice
          tone="accent"
          message={`Choose the column that holds each horse’s ${joinNames(missingFields)}.`}
        />
      )}
      <CardList>
        <ListRow
          title={`${formatCount(columns.length - unmatchedTitles.length, 'column')} matched`}
          subtitle={
            unmatchedTitles.length > 0
              ? `Not imported: ${unmatchedTitles.join(', ')}`
              : 'Tap to check or change them'
          }
          leading={<IconTile icon="table-column" />}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
          hasChevron={false}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          columns.map((column) => (
            <ListRow
              key={column.index}
              title={column.title}
              subtitle={column.example}
              trailing={
                <Badge
                  label={IMPORT_FIELDS[column.field]?.label ?? 'Not imported'}
                  tone={column.field ? 'primary' : 'neutral'}
                />
              }
              onPress={() => setEditedColumn(column)}
            />
          ))}
      </CardList>
      <OptionSheet
        isVisible={editedColumn !== null}
        title={`Import “${editedColumn?.title}” as`}
        options={FIELD_OPTIONS}
        value={editedColumn?.field}
        onChange={(field) => onChange(assignColumn(table.columnFields, editedColumn.index, field))}
        onClose={() => setEditedColumn(null)}
      />
    </>
  );
}
