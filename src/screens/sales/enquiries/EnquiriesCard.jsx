import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { CardHeader, CardList } from '../../../components/ui';
import { formatCount } from '../../../domain/text/format';
import { selectUnreadEnquiries } from '../../../store/sales/selectors';
import { EnquiryRow } from './EnquiryRow';

const MAX_ROW_COUNT = 3;

/** The unread enquiries, on Today. Only the owner's phone holds any. */
export function EnquiriesCard() {
  const navigation = useNavigation();
  const enquiries = useSelector(selectUnreadEnquiries);

  if (enquiries.length === 0) {
    return null;
  }
  return (
    <CardList>
      <CardHeader
        title={formatCount(enquiries.length, 'new enquiry', 'new enquiries')}
        actionTitle="See all"
        actionLabel="See all enquiries"
        onAction={() => navigation.navigate('Sales')}
      />
      {enquiries.slice(0, MAX_ROW_COUNT).map((enquiry) => (
        <EnquiryRow key={enquiry.id} enquiry={enquiry} hasHorseName />
      ))}
    </CardList>
  );
}
