export function createFakeBiometrics() {
  return { isEnrolled: async () => true, authenticateUser: async () => 'success' };
}
