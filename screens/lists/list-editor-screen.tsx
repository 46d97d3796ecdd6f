export function ListEditorScreen(): null {
  return null;
}
