export function AgentDetailScreen(): null {
  return null;
}
