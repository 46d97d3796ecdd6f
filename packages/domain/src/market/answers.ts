import type { AnswerStatus, SubmissionStatus } from './schemas';

export function isAnswerStatus(status: SubmissionStatus): status is AnswerStatus {
  return status === 'interested' || status === 'rejected';
}
