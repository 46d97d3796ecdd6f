import type { ImportOptions } from '@openside/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { EmptyState } from '@/components/feedback/empty-state';
import { OptionField } from '@/components/forms/option-field';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Section } from '@/components/primitives/section';
import { Text } from '@/components/primitives/text';
import { SPORT_LABELS } from '@/constants/labels/imports';
import { toChoices } from '@/utils/choices';

interface FileStepProps {
  control: Control<ImportOptions>;
  fileName: string | undefined;
  onPickFile(): Promise<void>;
}

export function FileStep({ control, fileName, onPickFile }: FileStepProps): ReactElement {
  return (
    <ScrollBody maxWidth="form" isRefreshable={false}>
      <OptionField
        control={control}
        name="sport"
        label="Sport"
        hint="Decides what positions such as “Ailier” mean."
        choices={toChoices(SPORT_LABELS)}
      />
      <Card>
        <EmptyState
          icon="document-text-outline"
          title={fileName ?? 'Your client spreadsheet'}
          message="A CSV or Excel (XLSX) file with one client per row, in English or French."
        >
          <Button
            label={fileName ? 'Choose another file' : 'Choose a file'}
            variant={fileName ? 'outline' : 'primary'}
            requiresConnection
            onPress={onPickFile}
          />
        </EmptyState>
      </Card>
      <Section title="What is imported" variant="groupLabel">
        <Text variant="subtitle" color="textSecondary">
          Names, type, date of birth, positions, nationality, club, JIFF, phone, e-mail, height,
          weight, mandate end and contract dates. Only the name is required, and you see a preview
          before anything is saved.
        </Text>
      </Section>
    </ScrollBody>
  );
}
