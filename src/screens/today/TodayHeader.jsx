import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Column, IconButton, Row, Text } from '../../components/ui';
import { getInitials, getShortName, joinDetails } from '../../domain/text/format';
import { formatDate } from '../../domain/time/format';
import { getGreeting } from '../../domain/time/greeting';
import { useClock, useToday } from '../../hooks/useClock';
import { selectStable, selectUser } from '../../store/session/selectors';
import { SPACING } from '../../theme/tokens';
import { NotificationsButton } from '../notifications/NotificationsButton';

export function TodayHeader() {
  const navigation = useNavigation();
  const { displayName } = useSelector(selectUser);
  const stable = useSelector(selectStable);
  const today = useToday();
  const greeting = useClock(getGreeting);

  return (
    <Row gap="md" style={styles.header}>
      <Column isFlexible>
        <Text variant="captionStrong" color="textMuted" numberOfLines={2}>
          {joinDetails([stable.name, formatDate(today, 'EEE d MMMM')])}
        </Text>
        <Text variant="largeTitle" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {greeting}, {getShortName(displayName)}
        </Text>
      </Column>
      <NotificationsButton />
      <IconButton label="Settings" onPress={() => navigation.navigate('Settings')}>
        <Text variant="heading" color="primary" allowFontScaling={false}>
          {getInitials(displayName)}
        </Text>
      </IconButton>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.md, paddingBottom: SPACING.xs } });
