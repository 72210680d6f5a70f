import { ScrollView } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Button } from './Button';
import { HorseScene } from './HorseScene';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

/**
 * Fills a screen that has nothing to list: the horse scene, or `icon` if given, then the text and the
 * buttons in `children`. `isInline` is the smaller form for use inside a scroll view.
 */
export function EmptyState({ title, message, icon, tone, isInline, children }) {
  const styles = useStyles();
  const content = (
    <Column gap="md" align="center" style={styles.content}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={72} isRound />
      ) : (
        <HorseScene size={isInline ? 132 : 190} />
      )}
      <Text variant={isInline ? 'horseName' : 'title'} role="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
  if (isInline) {
    return content;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  );
}

/** Shown at the top of a list, where an open keyboard does not cover it. */
export function NoMatchState({ title, onClear }) {
  return (
    <EmptyState
      isInline
      icon="magnify"
      tone="neutral"
      title={title}
      message="Try another search, or clear the filters."
    >
      <Button title="Clear filters" variant="tonal" onPress={onClear} />
    </EmptyState>
  );
}

export function ErrorState({ title = 'That didn’t load', message, isInline, onRetry }) {
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message} isInline={isInline}>
      <Button title="Retry" icon="refresh" variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
}));
