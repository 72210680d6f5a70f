import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Button,
  Column,
  IconButton,
  NavigationBar,
  ProgressBar,
  Screen,
  ScreenFooter,
  SkeletonList,
} from '../../components/ui';
import { formatCount } from '../../domain/text/format';
import { useToast } from '../../hooks/useToast';
import { importHorses } from '../../store/horseImport/thunks';
import { SPACING } from '../../theme/tokens';
import { ColumnsCard } from './ColumnsCard';
import { PreviewList } from './PreviewList';
import { QuestionCard } from './QuestionCard';
import { SheetPicker } from './SheetPicker';
import { useImportPreview } from './useImportPreview';
import { useQuestions } from './useQuestions';

function getSubmitTitle(preview) {
  if (preview?.ambiguities.length > 0) {
    return `Answer ${formatCount(preview.ambiguities.length, 'question')} first`;
  }
  return preview?.newHorses.length > 0
    ? `Add ${formatCount(preview.newHorses.length, 'horse')}`
    : 'No horses to add';
}

export function PreviewStep({ spreadsheet, onChange }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { table } = spreadsheet;
  const [importedCount, setImportedCount] = useState(null);
  const isImporting = importedCount !== null;
  const { answers, answerQuestion, listQuestions } = useQuestions();
  const { preview, parsedRowCount, isCurrent } = useImportPreview({ table, answers, isFrozen: isImporting });
  const canImport = isCurrent && preview.ambiguities.length === 0 && preview.newHorses.length > 0;

  async function confirmImport() {
    setImportedCount(0);
    await dispatch(importHorses(preview.newHorses, setImportedCount));
    showToast({ message: `${formatCount(preview.newHorses.length, 'horse')} added` });
    navigation.popTo('Tabs', { screen: 'Horses' });
  }

  const footer = (
    <ScreenFooter>
      {!isCurrent && (
        <ProgressBar label="Checking rows" value={parsedRowCount} total={table.dataRows.length} />
      )}
      {isImporting && (
        <ProgressBar label="Adding horses" value={importedCount} total={preview.newHorses.length} />
      )}
      <Button
        title={isCurrent ? getSubmitTitle(preview) : 'Checking rows'}
        isDisabled={!canImport}
        isLoading={isImporting}
        onPress={confirmImport}
      />
    </ScreenFooter>
  );
  const header = (
    <Column gap="md" style={{ paddingBottom: SPACING.md }}>
      <SheetPicker spreadsheet={spreadsheet} onChange={onChange} />
      <ColumnsCard
        table={table}
        onChange={(columnFields) => onChange({ ...spreadsheet, table: { ...table, columnFields } })}
      />
      {listQuestions(preview?.ambiguities ?? []).map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={answers[question.id]}
          onAnswer={answerQuestion}
        />
      ))}
      {!preview && <SkeletonList imageSize={0} />}
    </Column>
  );

  return (
    <Screen footer={footer}>
      <NavigationBar title="Check the import" subtitle={spreadsheet.fileName}>
        <IconButton icon="file-replace-outline" label="Choose another file" onPress={() => onChange(null)} />
      </NavigationBar>
      <PreviewList preview={preview} header={header} />
    </Screen>
  );
}
