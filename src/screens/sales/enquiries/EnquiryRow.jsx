import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ReceivedTime } from '../../../components/notifications/InboxRow';
import { Column, Text, Touchable } from '../../../components/ui';
import { joinDetails } from '../../../domain/text/format';
import { selectHorseName } from '../../../store/horses/selectors';
import { selectListing } from '../../../store/sales/selectors';
import { createStyles } from '../../../theme/theme';

/** A row of a `CardList`. `hasHorseName` is for a list that mixes listings. */
export const EnquiryRow = memo(function EnquiryRow({ enquiry, hasHorseName }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const horseName = useSelector(
    (state) => hasHorseName && selectHorseName(state, selectListing(state, enquiry.listingId)?.horseId),
  );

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
      <ReceivedTime receivedAt={enquiry.createdAt} />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
  },
  unreadDot: { width: 9, height: 9, borderRadius: radii.full, backgroundColor: colors.primary },
}));
