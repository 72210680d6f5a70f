import { isOwner } from '../../domain/team/roles';
import { ListingDetailScreen } from '../../screens/sales/detail/ListingDetailScreen';
import { ListingEditScreen } from '../../screens/sales/edit/ListingEditScreen';
import { EnquiryDetailScreen } from '../../screens/sales/enquiries/EnquiryDetailScreen';
import { ListingPreviewScreen } from '../../screens/sales/preview/ListingPreviewScreen';
import { SalesScreen } from '../../screens/sales/SalesScreen';

export const SALES_ROUTES = [
  { name: 'Sales', component: SalesScreen, isAllowed: isOwner },
  { name: 'ListingDetail', component: ListingDetailScreen, isAllowed: isOwner },
  { name: 'ListingEdit', component: ListingEditScreen, isModal: true, isAllowed: isOwner },
  { name: 'ListingPreview', component: ListingPreviewScreen, isModal: true, isAllowed: isOwner },
  { name: 'EnquiryDetail', component: EnquiryDetailScreen, isAllowed: isOwner },
];
