export function DocumentEditorScreen(): null {
  return null;
}
