import type { ClientSummary } from '@openside/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ContractsPanel } from '@/components/contracts/contracts-panel';
import { DocumentsPanel } from '@/components/documents/documents-panel';
import { DeletedState } from '@/components/feedback/empty-state';
import { ReplicaBoundary } from '@/components/feedback/replica-boundary';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { NotesPanel } from '@/components/notes/notes-panel';
import { Column } from '@/components/primitives/stack';
import { UnderlineTabs } from '@/components/primitives/underline-tabs';
import { CLIENT_TYPE_LABELS } from '@/constants/labels/clients';
import { useClientSummary } from '@/hooks/clients/use-client-summaries';
import type { ClientTab } from '@/navigation/param-lists';

import { CareerPanel } from './career-panel';
import { ClientActions } from './client-actions';
import { ClientSummaryCard } from './client-summary-card';
import { EligibilityPanel } from './eligibility-panel';
import { OverviewPanel } from './overview-panel';

const TABS = [
  { value: 'overview', label: 'Overview', icon: 'person-outline' },
  { value: 'contracts', label: 'Contracts', icon: 'document-text-outline' },
  { value: 'eligibility', label: 'Eligibility', icon: 'flag-outline' },
  { value: 'career', label: 'Career', icon: 'trending-up-outline' },
  { value: 'documents', label: 'Documents', icon: 'folder-outline' },
  { value: 'notes', label: 'Notes', icon: 'chatbox-outline' },
] as const;

function ClientTabs({
  summary,
  initialTab,
}: {
  summary: ClientSummary;
  initialTab: ClientTab;
}): ReactElement {
  const { client } = summary;
  const [selectedTab, setSelectedTab] = useState(initialTab);
  // A visited panel stays mounted, so that its draft or upload survives a change of tab.
  const [visitedTabs, setVisitedTabs] = useState([initialTab]);

  function selectTab(tab: ClientTab): void {
    setSelectedTab(tab);
    if (!visitedTabs.includes(tab)) setVisitedTabs([...visitedTabs, tab]);
  }

  const panels: Record<ClientTab, ReactElement> = {
    overview: <OverviewPanel summary={summary} onSelectTab={selectTab} />,
    contracts: <ContractsPanel clientId={client.id} />,
    eligibility: <EligibilityPanel client={client} />,
    career: <CareerPanel clientId={client.id} />,
    documents: <DocumentsPanel clientId={client.id} />,
    notes: <NotesPanel subjectField="clientId" subjectId={client.id} />,
  };

  return (
    <>
      <UnderlineTabs tabs={TABS} value={selectedTab} onChange={selectTab} />
      {visitedTabs.map((tab) => (
        <Column key={tab} gap="lg" style={tab !== selectedTab && styles.hidden}>
          {panels[tab]}
        </Column>
      ))}
    </>
  );
}

interface ClientDetailProps {
  clientId: string;
  initialTab?: ClientTab;
  onBack?(): void;
}

/** A client's record, as a stack screen or as the detail pane of Clients. */
export function ClientDetail({
  clientId,
  initialTab = 'overview',
  onBack,
}: ClientDetailProps): ReactElement {
  const summary = useClientSummary(clientId);
  if (!summary) {
    return (
      <Screen title="Client" onBack={onBack}>
        <ReplicaBoundary>
          <DeletedState noun="client" />
        </ReplicaBoundary>
      </Screen>
    );
  }

  return (
    <Screen
      title={CLIENT_TYPE_LABELS[summary.client.type]}
      subtitle={summary.name}
      onBack={onBack}
      actions={<ClientActions client={summary.client} />}
    >
      <ScrollBody gap="md">
        <ClientSummaryCard summary={summary} />
        <ClientTabs summary={summary} initialTab={initialTab} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
