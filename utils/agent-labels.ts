import type { Agent } from '@openside/domain';

/** Returns the agent's name, or his address until he has accepted the invite and given one. */
export function getAgentLabel({ name, email }: Agent): string {
  return name || email;
}
