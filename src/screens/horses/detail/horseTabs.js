import { isOwner } from '../../../domain/team/roles';
import { HorseBreedingTab } from '../../breeding/HorseBreedingTab';
import { HorseNutritionTab } from '../../nutrition/HorseNutritionTab';
import { HorseSaleTab } from '../../sales/HorseSaleTab';
import { HorseTasksTab } from '../../tasks/HorseTasksTab';
import { NotesTab } from '../notes/NotesTab';
import { PedigreeTab } from '../pedigree/PedigreeTab';
import { TackTab } from '../tack/TackTab';
import { OverviewTab } from './OverviewTab';

/** Each component takes `horseId` and `onSelectTab(value)`, and renders inside the screen's scroll view. */
export const HORSE_TABS = [
  { value: 'overview', label: 'Overview', component: OverviewTab },
  { value: 'pedigree', label: 'Pedigree', component: PedigreeTab },
  { value: 'tack', label: 'Tack', component: TackTab },
  { value: 'nutrition', label: 'Nutrition', component: HorseNutritionTab },
  { value: 'tasks', label: 'Tasks', component: HorseTasksTab },
  { value: 'notes', label: 'Notes', component: NotesTab },
  { value: 'breeding', label: 'Breeding', component: HorseBreedingTab },
  { value: 'sale', label: 'Sale', component: HorseSaleTab, isAllowed: isOwner },
];
