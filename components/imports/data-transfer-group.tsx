export function DataTransferGroup(): null {
  return null;
}
