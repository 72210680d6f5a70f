import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Column, Text, Touchable } from '../../components/ui';
import { joinDetails } from '../../domain/text/format';
import { toCalendarDate, toClockTime } from '../../domain/time/calendar';
import { formatRelativeDate } from '../../domain/time/format';
import { useToday } from '../../hooks/useClock';
import { selectHorseName } from '../../store/horses/selectors';
import { selectListing } from '../../store/sales/selectors';
import { selectTimeZone } from '../../store/session/selectors';
import { createStyles } from '../../theme/theme';

/** A row of a `CardList`. `showsHorse` is for a list that mixes listings. */
export const EnquiryRow = memo(function EnquiryRow({ enquiry, showsHorse }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useSelector(selectTimeZone);
  const horseName = useSelector(
    (state) => showsHorse && selectHorseName(state, selectListing(state, enquiry.listingId)?.horseId),
  );
  const date = toCalendarDate(enquiry.createdAt, timeZone);

  return (
    <Touchable
      label={`${enquiry.read ? 'Enquiry' : 'Unread enquiry'} from ${enquiry.name}`}
      accessibilityHint={enquiry.message}
      onPress={() => navigation.navigate('EnquiryDetail', { enquiryId: enquiry.id })}
      style={styles.row}
    >
      {!enquiry.read && <View style={styles.unreadDot} />}
      <Column isFlexible>
        <Text variant={enquiry.read ? 'body' : 'bodyStrong'} numberOfLines={1}>
          {joinDetails([enquiry.name, horseName])}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {enquiry.message.replace(/\s+/g, ' ')}
        </Text>
      </Column>
      <Text variant="caption" color="textMuted">
        {date === today ? toClockTime(enquiry.createdAt, timeZone) : formatRelativeDate(date, today)}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  unreadDot: { width: 9, height: 9, borderRadius: radii.full, backgroundColor: colors.primary },
}));
