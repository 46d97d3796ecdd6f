export function DocumentsPanel(_props: { clientId: string }): null {
  return null;
}
