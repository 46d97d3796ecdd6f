export function CompetitionEditorScreen(): null {
  return null;
}
