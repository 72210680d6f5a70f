import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar, CardList, ListRow, Text } from '../../../components/ui';
import { matchMembers } from '../../../domain/chat/drafts';
import { ROLE_LABELS } from '../../../domain/team/roles';
import { selectChannelReaders } from '../../../store/chat/selectors';
import { selectUserId } from '../../../store/session/selectors';
import { RADII } from '../../../theme/tokens';

const MAX_SUGGESTIONS = 12;

/** Lists the other people who can read `channel` and whose name matches `query`. */
export function MentionSuggestions({ channel, query, onSelect }) {
  const userId = useSelector(selectUserId);
  const readers = useSelector((state) => selectChannelReaders(state, channel));
  const members = matchMembers(readers, query).filter(({ id }) => id !== userId);

  if (members.length === 0) {
    return null;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false} style={styles.list}>
      <CardList>
        {members.slice(0, MAX_SUGGESTIONS).map((member) => (
          <ListRow
            key={member.id}
            title={member.displayName}
            label={`Mention ${member.displayName}`}
            leading={<Avatar name={member.displayName} size={30} />}
            trailing={
              <Text variant="caption" color="textMuted">
                {ROLE_LABELS[member.role]}
              </Text>
            }
            hasChevron={false}
            onPress={() => onSelect(member)}
          />
        ))}
      </CardList>
    </ScrollView>
  );
}

// Three and a half rows fit above the keyboard of a small phone, and show that the list scrolls.
const styles = StyleSheet.create({ list: { maxHeight: 186, flexGrow: 0, borderRadius: RADII.card } });
