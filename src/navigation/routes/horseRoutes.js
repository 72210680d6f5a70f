import { isStaff } from '../../domain/team/roles';
import { HorseDetailScreen } from '../../screens/horses/detail/HorseDetailScreen';
import { HorseEditScreen } from '../../screens/horses/edit/HorseEditScreen';

export const HORSE_ROUTES = [
  { name: 'HorseDetail', component: HorseDetailScreen },
  { name: 'HorseEdit', component: HorseEditScreen, isModal: true, isAllowed: isStaff },
];
