export const CHAT_SCENES = [];
