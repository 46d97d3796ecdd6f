export function ClubEditorScreen(): null {
  return null;
}
