/** Enrolled and successful by default. `result` may be a promise, to keep a prompt open. */
export function createFakeBiometrics() {
  const biometrics = {
    hasEnrolment: true,
    result: 'success',
    promptCount: 0,
    isEnrolled: async () => biometrics.hasEnrolment,
    getMethodName: async () => 'Face ID',
    async authenticateUser() {
      biometrics.promptCount += 1;
      return biometrics.result;
    },
  };
  return biometrics;
}
