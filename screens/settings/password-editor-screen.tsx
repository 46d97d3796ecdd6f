export function PasswordEditorScreen(): null {
  return null;
}
