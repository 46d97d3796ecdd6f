export function InviteEditorScreen(): null {
  return null;
}
