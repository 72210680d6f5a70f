export const selectUnreadChannelCount = () => 0;
