import type { PlatformAdapters } from '@/platform/adapters';
import type { Stores } from '@/stores/create-stores';

import type { FeedbackService } from './feedback-service';
import type { HttpClient } from './http-client';

/** What every service is built on. */
export interface ServiceContext {
  adapters: PlatformAdapters;
  stores: Stores;
  http: HttpClient;
  feedback: FeedbackService;
}
