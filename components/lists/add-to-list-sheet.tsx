export function AddToListSheet(_props: {
  clientIds: string[];
  onAdded?(): void;
  onClose(): void;
}): null {
  return null;
}
