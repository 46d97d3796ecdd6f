export function TeamAdminScreen(): null {
  return null;
}
