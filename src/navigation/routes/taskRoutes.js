import { TaskEditScreen } from '../../screens/tasks/edit/TaskEditScreen';

export const TASK_ROUTES = [{ name: 'TaskEdit', component: TaskEditScreen, isModal: true }];
