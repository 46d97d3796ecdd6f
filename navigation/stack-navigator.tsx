import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CareerEntryEditorScreen } from '@/screens/clients/career-entry-editor-screen';
import { ClientDetailScreen } from '@/screens/clients/client-detail-screen';
import { ClientEditorScreen } from '@/screens/clients/client-editor-screen';
import { EligibilityEditorScreen } from '@/screens/clients/eligibility-editor-screen';
import { ClubEditorScreen } from '@/screens/clubs/club-editor-screen';
import { ClubsScreen } from '@/screens/clubs/clubs-screen';
import { CompetitionEditorScreen } from '@/screens/clubs/competition-editor-screen';
import { ContractEditorScreen } from '@/screens/contracts/contract-editor-screen';
import { DocumentEditorScreen } from '@/screens/documents/document-editor-screen';
import { DocumentViewerScreen } from '@/screens/documents/document-viewer-screen';
import { ImportScreen } from '@/screens/imports/import-screen';
import { ListDetailScreen } from '@/screens/lists/list-detail-screen';
import { ListEditorScreen } from '@/screens/lists/list-editor-screen';
import { ListPreviewScreen } from '@/screens/lists/list-preview-screen';
import { AnswerEditorScreen } from '@/screens/market/answer-editor-screen';
import { OpportunityDetailScreen } from '@/screens/market/opportunity-detail-screen';
import { OpportunityEditorScreen } from '@/screens/market/opportunity-editor-screen';
import { NoteEditorScreen } from '@/screens/notes/note-editor-screen';
import { PermitEditorScreen } from '@/screens/permits/permit-editor-screen';
import { ScheduledRemindersScreen } from '@/screens/reminders/scheduled-reminders-screen';
import { PasswordEditorScreen } from '@/screens/settings/password-editor-screen';
import { ProfileEditorScreen } from '@/screens/settings/profile-editor-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { NotSyncedScreen } from '@/screens/sync/not-synced-screen';
import { AgentDetailScreen } from '@/screens/team/agent-detail-screen';
import { InviteEditorScreen } from '@/screens/team/invite-editor-screen';
import { TeamAdminScreen } from '@/screens/team/team-admin-screen';
import { TodoEditorScreen } from '@/screens/todos/todo-editor-screen';

import type { StackParamList } from './param-lists';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** Every screen is a card: iOS presents a modal above the root view, and so above the lock. */
export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, presentation: 'card' }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
      <Stack.Screen name="EligibilityEditor" component={EligibilityEditorScreen} />
      <Stack.Screen name="CareerEntryEditor" component={CareerEntryEditorScreen} />
      <Stack.Screen name="ContractEditor" component={ContractEditorScreen} />
      <Stack.Screen name="PermitEditor" component={PermitEditorScreen} />
      <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
      <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />

      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="TodoEditor" component={TodoEditorScreen} />
      <Stack.Screen name="NotSynced" component={NotSyncedScreen} />

      <Stack.Screen name="OpportunityDetail" component={OpportunityDetailScreen} />
      <Stack.Screen name="OpportunityEditor" component={OpportunityEditorScreen} />
      <Stack.Screen name="AnswerEditor" component={AnswerEditorScreen} />
      <Stack.Screen name="ListDetail" component={ListDetailScreen} />
      <Stack.Screen name="ListEditor" component={ListEditorScreen} />
      <Stack.Screen name="ListPreview" component={ListPreviewScreen} />

      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="PasswordEditor" component={PasswordEditorScreen} />
      <Stack.Screen name="ScheduledReminders" component={ScheduledRemindersScreen} />
      <Stack.Screen name="TeamAdmin" component={TeamAdminScreen} />
      <Stack.Screen name="InviteEditor" component={InviteEditorScreen} />
      <Stack.Screen name="AgentDetail" component={AgentDetailScreen} />
      <Stack.Screen name="Clubs" component={ClubsScreen} />
      <Stack.Screen name="ClubEditor" component={ClubEditorScreen} />
      <Stack.Screen name="CompetitionEditor" component={CompetitionEditorScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}
