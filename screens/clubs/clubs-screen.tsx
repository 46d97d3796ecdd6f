export function ClubsScreen(): null {
  return null;
}
