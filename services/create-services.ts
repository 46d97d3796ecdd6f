import type { PlatformAdapters } from '@/platform/adapters';
import type { Unsubscribe } from '@/platform/device';

import { type AppearanceService, createAppearanceService } from './appearance-service';
import { type AuthService, createAuthService } from './auth/auth-service';
import { createInviteLinkService, type InviteLinkService } from './auth/invite-link-service';
import { createLockService, type LockService } from './auth/lock-service';
import { watchCalendarDate } from './calendar-service';
import { type CoreServices, createCoreServices } from './core-services';
import { createDocumentService, type DocumentService } from './documents/document-service';
import { createImportService, type ImportService } from './import-service';
import { createListService, type ListService } from './list-service';
import { watchNoteDrafts } from './note-draft-service';
import { createReminderService, type ReminderService } from './reminders/reminder-service';
import { createTeamService, type TeamService } from './team-service';

export interface Services extends CoreServices {
  appearance: AppearanceService;
  auth: AuthService;
  documents: DocumentService;
  imports: ImportService;
  inviteLinks: InviteLinkService;
  lists: ListService;
  lock: LockService;
  reminders: ReminderService;
  team: TeamService;
}

/** Builds one device's stores and services. Nothing runs until `startServices`. */
export function createServices(adapters: PlatformAdapters): Services {
  const core = createCoreServices(adapters);
  return {
    ...core,
    appearance: createAppearanceService(core),
    auth: createAuthService(core),
    documents: createDocumentService(core),
    imports: createImportService(core),
    inviteLinks: createInviteLinkService(core),
    lists: createListService(core),
    lock: createLockService(core),
    reminders: createReminderService(core),
    team: createTeamService(core),
  };
}

/** Subscribes the services to the device and restores the session. Returns the stop function. */
export function startServices(services: Services): Unsubscribe {
  const { adapters, stores } = services;
  const subscriptions = [
    watchCalendarDate(services),
    watchNoteDrafts(services),
    services.lock.startWatching(),
    services.inviteLinks.startWatching(),
    services.reminders.startWatching(),
    stores.session.subscribe((_state, { isLoading: wasLoading }) => {
      if (wasLoading) adapters.hideSplashScreen();
    }),
  ];
  void services.appearance.loadAppearance();
  void services.session.restoreSession();

  return () => {
    services.sync.stopSync();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
