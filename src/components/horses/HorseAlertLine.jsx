import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { joinNames } from '../../domain/text/format';
import { selectHorseName } from '../../store/horses/selectors';
import { selectAlertedHorseIds, selectHorseAlert } from '../../store/notes/selectors';
import { Icon, Row, Text } from '../ui';

function selectAlertText(state, horseIds) {
  const alertedIds = selectAlertedHorseIds(state, horseIds);
  if (alertedIds.length === 0) {
    return null;
  }
  const names = joinNames(alertedIds.map((horseId) => selectHorseName(state, horseId)));
  if (alertedIds.length > 1) {
    return `Alerts on ${names}`;
  }
  const { text } = selectHorseAlert(state, alertedIds[0]);
  return horseIds.length > 1 ? `${names}: ${text}` : text;
}

/** The alert of the horses in `horseIds`. Renders nothing if they have none. */
export function HorseAlertLine({ horseIds, lineCount = 2 }) {
  const alertText = useSelector((state) => selectAlertText(state, horseIds));
  if (!alertText) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start" style={styles.line}>
      <Icon name="alert" size={16} color="danger" />
      <Text
        variant="captionStrong"
        color="danger"
        aria-label={`Alert: ${alertText}`}
        numberOfLines={lineCount}
        style={styles.text}
      >
        {alertText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginTop: 2 }, text: { flex: 1 } });
