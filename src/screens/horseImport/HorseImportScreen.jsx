import { useState } from 'react';
import { ChooseFileStep } from './ChooseFileStep';
import { PreviewStep } from './PreviewStep';

export function HorseImportScreen() {
  const [spreadsheet, setSpreadsheet] = useState(null);
  return spreadsheet ? (
    <PreviewStep key={spreadsheet.sheetName} spreadsheet={spreadsheet} onChange={setSpreadsheet} />
  ) : (
    <ChooseFileStep onRead={setSpreadsheet} />
  );
}
