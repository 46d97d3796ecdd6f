export function ListPreviewScreen(): null {
  return null;
}
