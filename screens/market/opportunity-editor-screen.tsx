export function OpportunityEditorScreen(): null {
  return null;
}
