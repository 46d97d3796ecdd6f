import type { SubmissionStatus } from '@openside/domain';

import type { Tone } from '../theme';

export const SUBMISSION_STATUS_LABELS: Record<SubmissionStatus, string> = {
  put_forward: 'Put forward',
  interested: 'Interested',
  rejected: 'Rejected',
  no_answer: 'No answer',
};

export const SUBMISSION_STATUS_TONES: Record<SubmissionStatus, Tone> = {
  put_forward: 'info',
  interested: 'success',
  rejected: 'error',
  no_answer: 'neutral',
};
