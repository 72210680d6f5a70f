import { OverviewTab } from './OverviewTab';
import { PedigreeTab } from './PedigreeTab';

/** Each component takes `horseId` and renders inside the screen's scroll view. */
export const HORSE_TABS = [
  { value: 'overview', label: 'Overview', component: OverviewTab },
  { value: 'pedigree', label: 'Pedigree', component: PedigreeTab },
];
