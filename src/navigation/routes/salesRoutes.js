import { isManager } from '../../domain/team/roles';
import { ListingDetailScreen } from '../../screens/sales/detail/ListingDetailScreen';
import { ListingEditScreen } from '../../screens/sales/edit/ListingEditScreen';
import { EnquiryDetailScreen } from '../../screens/sales/EnquiryDetailScreen';
import { ListingPreviewScreen } from '../../screens/sales/ListingPreviewScreen';
import { SalesScreen } from '../../screens/sales/SalesScreen';

export const SALES_ROUTES = [
  { name: 'Sales', component: SalesScreen, isAllowed: isManager },
  { name: 'ListingDetail', component: ListingDetailScreen, isAllowed: isManager },
  { name: 'ListingEdit', component: ListingEditScreen, isModal: true, isAllowed: isManager },
  { name: 'ListingPreview', component: ListingPreviewScreen, isModal: true, isAllowed: isManager },
  { name: 'EnquiryDetail', component: EnquiryDetailScreen, isAllowed: isManager },
];
