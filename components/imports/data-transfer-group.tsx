import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { SettingsRow } from '@/components/settings/settings-row';
import { useExport } from '@/hooks/imports/use-export';
import { useColors } from '@/hooks/use-theme';

export function DataTransferGroup(): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const { isExporting, handleExport } = useExport();

  return (
    <Section title="Import and export" variant="groupLabel">
      <RowGroup>
        <SettingsRow
          icon="download"
          title="Import clients"
          subtitle="From a CSV or Excel file"
          onPress={() => navigation.navigate('Import')}
        />
        <SettingsRow
          icon="share"
          title="Export to Excel"
          subtitle={
            isExporting
              ? 'Preparing the workbook…'
              : 'Clients, contracts, permits, market and notes'
          }
          trailing={isExporting && <ActivityIndicator color={colors.textSecondary} />}
          hasChevron={false}
          requiresConnection
          onPress={handleExport}
        />
      </RowGroup>
    </Section>
  );
}
