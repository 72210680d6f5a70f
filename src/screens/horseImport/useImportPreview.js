import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { mapBatches } from '../../domain/batches';
import { createRowParser, summariseRows } from '../../domain/horseImport';
import { separateExistingHorses } from '../../domain/horseImport/existingHorses';
import { listMissingFields } from '../../domain/horseImport/parseRow';
import { useToday } from '../../hooks/useClock';
import { selectRecords } from '../../store/records/selectors';

const ROWS_PER_BATCH = 100;

/**
 * Parses `table` in batches. Returns `parsedRowCount`, the latest `preview` (null at first), and `isCurrent`,
 * which is false while that preview is for an earlier table or earlier `answers`. `isFrozen` stops the
 * comparison with the stable's horses while the import itself adds to them.
 */
export function useImportPreview({ table, answers, isFrozen }) {
  const today = useToday();
  const stableHorses = useSelector(
    (state) => selectRecords(state, 'horses'),
    (previous, next) => isFrozen || previous === next,
  );
  const [parsedRowCount, setParsedRowCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCancelled = false;
    const parseRow = createRowParser(table, { today, answers });
    const rows = listMissingFields(table.columnFields).length > 0 ? [] : table.dataRows;
    mapBatches(rows, {
      batchSize: ROWS_PER_BATCH,
      processBatch: (batch) => (isCancelled ? [] : batch.map(parseRow)),
      onProgress: (rowCount) => !isCancelled && setParsedRowCount(rowCount),
    }).then(
      (batches) => !isCancelled && setResult({ table, answers, summary: summariseRows(batches.flat()) }),
    );
    return () => {
      isCancelled = true;
    };
  }, [table, answers, today]);

  const preview = useMemo(
    () => result && { ...result.summary, ...separateExistingHorses(result.summary.horses, stableHorses) },
    [result, stableHorses],
  );
  return { preview, parsedRowCount, isCurrent: result?.table === table && result.answers === answers };
}
