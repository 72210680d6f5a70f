export const TASK_ROUTES = [];
