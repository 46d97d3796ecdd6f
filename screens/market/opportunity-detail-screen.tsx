export function OpportunityDetailScreen(): null {
  return null;
}
