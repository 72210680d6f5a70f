import { StyleSheet } from 'react-native';
import { Text } from '../ui';

export function TaskTitle({ task }) {
  const isDone = task.status === 'done';
  return (
    <Text
      variant="bodyStrong"
      color={isDone ? 'textMuted' : 'text'}
      numberOfLines={3}
      style={isDone && styles.done}
    >
      {task.title}
    </Text>
  );
}

const styles = StyleSheet.create({ done: { textDecorationLine: 'line-through' } });
