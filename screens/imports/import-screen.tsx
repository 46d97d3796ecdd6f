import type { ReactElement } from 'react';

import { ColumnsStep } from '@/components/imports/columns-step';
import { DetailsStep } from '@/components/imports/details-step';
import { FileStep } from '@/components/imports/file-step';
import { ImportFooter } from '@/components/imports/import-footer';
import { ImportSummary } from '@/components/imports/import-summary';
import { PreviewStep } from '@/components/imports/preview-step';
import { StepIndicator } from '@/components/imports/step-indicator';
import { Screen } from '@/components/layout/screen';
import { ListControls } from '@/components/layout/scroll-body';
import { AdminBoundary } from '@/components/team/admin-boundary';
import { type ImportScreenState, useImportScreen } from '@/hooks/imports/use-import-screen';
import type { StackScreenProps } from '@/navigation/param-lists';

function StepContent({ state }: { state: ImportScreenState }): ReactElement {
  const { step, dryRun, control } = state;
  if (!dryRun || step === 'file') {
    return (
      <FileStep control={control} fileName={dryRun?.file.name} onPickFile={state.handlePickFile} />
    );
  }
  if (step === 'details') return <DetailsStep control={control} result={dryRun.result} />;
  if (step === 'preview') {
    return (
      <PreviewStep
        result={dryRun.result}

        onSwapNames={state.handleSwapNames}
      />
    );
  }
  return (
    <ColumnsStep
      result={dryRun.result}
      columnMapping={state.columnMapping}
      onSelectSheet={state.handleSelectSheet}
      onAssignColumn={state.handleAssignColumn}
    />
  );
}

export function ImportScreen({ navigation }: StackScreenProps<'Import'>): ReactElement {
  const state = useImportScreen();

  return (
    <Screen
      title="Import clients"
      subtitle={state.dryRun?.file.name}
      isTitleCentered
      onBack={navigation.goBack}
    >
      <AdminBoundary>
        {state.finalResult ? (
          <ImportSummary
            result={state.finalResult}
            onOpenClubs={() => navigation.navigate('Clubs')}
            onOpenClients={() => navigation.popTo('Tabs', { screen: 'Clients' })}
          />
        ) : (
          <>
            <ListControls>
              <StepIndicator step={state.step} />
            </ListControls>
            <StepContent state={state} />
            <ImportFooter state={state} />
          </>
        )}
      </AdminBoundary>
    </Screen>
  );
}
