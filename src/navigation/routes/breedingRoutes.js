import { isStaff } from '../../domain/team/roles';
import { CycleDetailScreen } from '../../screens/breeding/cycle/CycleDetailScreen';
import { EmbryoDetailScreen } from '../../screens/breeding/embryo/EmbryoDetailScreen';
import { BreedingEventEditScreen } from '../../screens/breeding/forms/BreedingEventEditScreen';
import { CycleEditScreen } from '../../screens/breeding/forms/CycleEditScreen';
import { EmbryoEditScreen } from '../../screens/breeding/forms/EmbryoEditScreen';
import { BreedingScreen } from '../../screens/breeding/list/BreedingScreen';

export const BREEDING_ROUTES = [
  { name: 'Breeding', component: BreedingScreen },
  { name: 'CycleDetail', component: CycleDetailScreen },
  { name: 'EmbryoDetail', component: EmbryoDetailScreen },
  { name: 'CycleEdit', component: CycleEditScreen, isModal: true, isAllowed: isStaff },
  { name: 'BreedingEventEdit', component: BreedingEventEditScreen, isModal: true, isAllowed: isStaff },
  { name: 'EmbryoEdit', component: EmbryoEditScreen, isModal: true, isAllowed: isStaff },
];
