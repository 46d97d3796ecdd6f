import type { ContractSegment } from '@openside/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ClientTab = 'overview' | 'contracts' | 'eligibility' | 'career' | 'documents' | 'notes';

export type TabParamList = {
  Today: undefined;
  Clients: undefined;
  Market: undefined;
  Lists: undefined;
  Contracts: { segment: ContractSegment } | undefined;
};

/** An editor creates a record when its own id is omitted. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  ClientDetail: { clientId: string; tab?: ClientTab };
  ClientEditor: { clientId?: string };
  EligibilityEditor: { clientId: string; eligibilityId?: string };
  CareerEntryEditor: { clientId: string; careerEntryId?: string };
  ContractEditor: { clientId: string; contractId?: string };
  PermitEditor: { clientId: string; permitId?: string };
  DocumentEditor: { documentId: string };
  DocumentViewer: { documentId: string };

  /** With `rejectedMutationId`, these edit that entry of the "Not synced" list. */
  NoteEditor: { noteId: string; rejectedMutationId?: string };
  TodoEditor: { todoId?: string; clientId?: string; rejectedMutationId?: string };
  NotSynced: undefined;

  OpportunityDetail: { opportunityId: string };
  OpportunityEditor: { opportunityId?: string };
  AnswerEditor: { submissionId: string };
  ListDetail: { listId: string };
  ListEditor: { listId?: string; newListId?: string; opportunityId?: string; clientIds?: string[] };
  ListPreview: { listId: string };

  Settings: undefined;
  ProfileEditor: undefined;
  PasswordEditor: undefined;
  ScheduledReminders: undefined;
  TeamAdmin: undefined;
  InviteEditor: undefined;
  AgentDetail: { agentId: string };
  Clubs: undefined;
  ClubEditor: { clubId?: string; newClubId?: string; initialName?: string };
  CompetitionEditor: { competitionId?: string; newCompetitionId?: string; initialName?: string };
  Import: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
