export function createFakeSharing() {
  const sharedTexts = [];
  const sharedFiles = [];
  return {
    sharedTexts,
    sharedFiles,
    shareText: async (_title, text) => void sharedTexts.push(text),
    shareFile: async (file) => void sharedFiles.push(file),
  };
}
