export const getDeviceKey = (sliceName) => `forelock/device/${sliceName}`;

export const getUserPrefix = (userId) => `forelock/users/${userId}/`;
export const getUserKey = (userId, sliceName) => `${getUserPrefix(userId)}${sliceName}`;
export const getQueuePrefix = (userId) => `${getUserPrefix(userId)}mutationQueue/`;

export const getStablesPrefix = (userId) => `${getUserPrefix(userId)}stables/`;
export const getCachePrefix = ({ userId, stableId }) => `${getStablesPrefix(userId)}${stableId}/`;
export const getCursorsKey = (cache) => `${getCachePrefix(cache)}cursors`;
export const getPartitionsPrefix = (cache) => `${getCachePrefix(cache)}records/`;
