export const TASK_SCENES = [];
