export function ClientOffers(_props: { clientId: string }): null {
  return null;
}
