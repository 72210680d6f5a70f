import { isStaff } from '../../domain/team/roles';
import { FeedItemEditScreen } from '../../screens/nutrition/edit/FeedItemEditScreen';
import { FeedPlanCopyScreen } from '../../screens/nutrition/edit/FeedPlanCopyScreen';

export const NUTRITION_ROUTES = [
  { name: 'FeedItemEdit', component: FeedItemEditScreen, isModal: true, isAllowed: isStaff },
  { name: 'FeedPlanCopy', component: FeedPlanCopyScreen, isModal: true, isAllowed: isStaff },
];
