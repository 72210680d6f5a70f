import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeConflict } from '../../domain/mutations/describeConflict';
import { selectPromptedConflict, selectStableMutations } from '../../store/mutations/selectors';
import { discardMyChanges, keepMyChanges, setConflictPostponed } from '../../store/slices/mutationQueue';
import { createStyles } from '../../theme/theme';
import { Button, Column, Row, Sheet, Text } from '../ui';
import { useDisplayContext } from './useDisplayContext';

function Comparison({ comparison, editorName }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Text variant="overline" color="textMuted">
        {comparison.label}
      </Text>
      <Row gap="sm" align="stretch">
        <View style={[styles.value, styles.myValue]}>
          <Text variant="caption" color="textMuted">
            Yours
          </Text>
          <Text variant="bodyStrong">{comparison.myText}</Text>
        </View>
        <View style={styles.value}>
          <Text variant="caption" color="textMuted">
            {editorName}’s
          </Text>
          <Text variant="bodyStrong">{comparison.theirText}</Text>
        </View>
      </Row>
    </Column>
  );
}

/** Asks about the oldest conflict. Closing it postpones the question to the Sync screen. */
export function ConflictPrompt() {
  const dispatch = useDispatch();
  const conflict = useSelector(selectPromptedConflict);
  const mutations = useSelector((state) => conflict && selectStableMutations(state));
  const context = useDisplayContext();
  const description = conflict && describeConflict({ conflict, mutations, context });

  const footer = (
    <>
      <Button title="Keep mine" onPress={() => dispatch(keepMyChanges(conflict))} />
      <Button title="Use theirs" variant="secondary" onPress={() => dispatch(discardMyChanges(conflict))} />
    </>
  );

  return (
    <Sheet
      isVisible={Boolean(conflict)}
      title="Changed by someone else"
      footer={footer}
      onClose={() => dispatch(setConflictPostponed({ conflict, isPostponed: true }))}
    >
      <Text color="textMuted">{description?.summary}</Text>
      {description?.comparisons.map((comparison) => (
        <Comparison key={comparison.field} comparison={comparison} editorName={description.editorName} />
      ))}
      {description?.footnote && (
        <Text variant="caption" color="textMuted">
          {description.footnote}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  value: { flex: 1, padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  myValue: { backgroundColor: colors.primaryMuted },
}));
