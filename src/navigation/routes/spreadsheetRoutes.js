import { isOwner, isStaff } from '../../domain/team/roles';
import { ExportScreen } from '../../screens/export/ExportScreen';
import { HorseImportScreen } from '../../screens/horseImport/HorseImportScreen';

export const SPREADSHEET_ROUTES = [
  { name: 'HorseImport', component: HorseImportScreen, isAllowed: isStaff },
  { name: 'Export', component: ExportScreen, isAllowed: isOwner },
];
