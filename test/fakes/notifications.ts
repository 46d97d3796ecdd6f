export function createFakeNotifications(_clock) {
  return { cancelAllNotifications: async () => {} };
}
