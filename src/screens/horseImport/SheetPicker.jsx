import { Chip, ChipRow } from '../../components/ui';
import { readTable } from '../../domain/horseImport';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Switches between the sheets of a workbook that has several. */
export function SheetPicker({ spreadsheet, onChange }) {
  const [selectSheet] = useAsyncAction(({ name, rows }) =>
    onChange({ ...spreadsheet, sheetName: name, table: readTable(rows) }),
  );

  if (spreadsheet.sheets.length === 1) {
    return null;
  }
  return (
    <ChipRow>
      {spreadsheet.sheets.map((sheet) => (
        <Chip
          key={sheet.name}
          title={sheet.name}
          isSelected={sheet.name === spreadsheet.sheetName}
          onPress={() => selectSheet(sheet)}
        />
      ))}
    </ChipRow>
  );
}
