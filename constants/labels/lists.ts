import type { ListStatus } from '@openside/domain';

import type { Tone } from '../theme';

export const LIST_STATUS_LABELS: Record<ListStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  opened: 'Opened',
  answered: 'Answered',
};

export const LIST_STATUS_TONES: Record<ListStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  opened: 'warning',
  answered: 'success',
};
