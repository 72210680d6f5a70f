import { isStaff } from '../../domain/team/roles';
import { HorseDetailScreen } from '../../screens/horses/detail/HorseDetailScreen';
import { HorseEditScreen } from '../../screens/horses/edit/HorseEditScreen';
import { NoteEditScreen } from '../../screens/horses/notes/NoteEditScreen';
import { TackEditScreen } from '../../screens/horses/tack/TackEditScreen';
import { MediaViewerScreen } from '../../screens/media/MediaViewerScreen';

export const HORSE_ROUTES = [
  { name: 'HorseDetail', component: HorseDetailScreen },
  { name: 'HorseEdit', component: HorseEditScreen, isModal: true, isAllowed: isStaff },
  { name: 'TackEdit', component: TackEditScreen, isModal: true, isAllowed: isStaff },
  { name: 'NoteEdit', component: NoteEditScreen, isModal: true },
  { name: 'MediaViewer', component: MediaViewerScreen, isModal: true },
];
