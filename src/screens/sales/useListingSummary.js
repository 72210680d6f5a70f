import { useSelector } from 'react-redux';
import { useMediaList } from '../../components/media/useMediaList';
import { formatListingSummary } from '../../domain/sales/listings';
import { useCalendar } from '../../hooks/useClock';
import { selectHorseName } from '../../store/horses/selectors';
import { selectListingEnquiries } from '../../store/sales/selectors';

/** Returns what the card and the detail of `listing` both show. */
export function useListingSummary(listing) {
  const { today, timeZone } = useCalendar();
  const horseName = useSelector((state) => selectHorseName(state, listing.horseId)) ?? 'Unknown horse';
  const enquiries = useSelector((state) => selectListingEnquiries(state, listing.id));
  const mediaList = useMediaList(listing.mediaIds);
  return {
    horseName,
    enquiries,
    mediaList,
    cover: mediaList.find(({ kind }) => kind === 'photo'),
    caption: formatListingSummary({ listing, mediaList, enquiryCount: enquiries.length, today, timeZone }),
  };
}
