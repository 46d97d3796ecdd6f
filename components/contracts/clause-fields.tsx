import { addDays, getNextSeasonEnd } from '@openside/domain';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { DateField } from '@/components/forms/date-field';
import { OptionField } from '@/components/forms/option-field';
import { TextField } from '@/components/forms/text-field';
import { Button, IconButton } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Section } from '@/components/primitives/section';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import {
  EXIT_DECISION_LABELS,
  OPTION_DECISION_LABELS,
  OPTION_KIND_LABELS,
  OPTION_PARTY_LABELS,
} from '@/constants/labels/contracts';
import type { ContractEditor } from '@/hooks/contracts/use-contract-editor';
import { toChoices } from '@/utils/choices';

interface ClauseCardProps {
  title: string;
  onRemove(): void;
  children: ReactNode;
}

function ClauseCard({ title, onRemove, children }: ClauseCardProps): ReactElement {
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="rowTitle">{title}</Text>
        <IconButton label={`Remove ${title.toLowerCase()}`} icon="close" onPress={onRemove} />
      </Row>
      {children}
    </Card>
  );
}

interface ClauseFieldsProps {
  control: ContractEditor['form']['control'];
}

export function OptionFields({ control }: ClauseFieldsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const [options, endDate] = useWatch({ control, name: ['options', 'guaranteedEndDate'] });
  const followingSeasonEnd = endDate && getNextSeasonEnd(addDays(endDate, 1));

  return (
    <Section title="Options">
      {fields.map(({ id }, index) => (
        <ClauseCard key={id} title={`Option ${index + 1}`} onRemove={() => remove(index)}>
          <OptionField
            control={control}
            name={`options.${index}.kind`}
            label="Type"
            choices={toChoices(OPTION_KIND_LABELS)}
          />
          <OptionField
            control={control}
            name={`options.${index}.party`}
            label="Who decides"
            choices={toChoices(OPTION_PARTY_LABELS)}
          />
          <DateField
            control={control}
            name={`options.${index}.decisionDeadline`}
            label="Decision deadline"
            suggestedDate={endDate}
          />
          {options?.[index]?.kind === 'extension' && (
            <DateField
              control={control}
              name={`options.${index}.extendsTo`}
              label="Extends to"
              isOptional
              suggestedDate={followingSeasonEnd}
            />
          )}
          <OptionField
            control={control}
            name={`options.${index}.decision`}
            label="Decision"
            choices={toChoices(OPTION_DECISION_LABELS)}
          />
        </ClauseCard>
      ))}
      <Button
        label="Add option"
        icon="add"
        variant="outline"
        onPress={() =>
          append({
            kind: 'extension',
            party: 'club',
            decisionDeadline: '',
            extendsTo: null,
            decision: 'pending',
          })
        }
      />
    </Section>
  );
}

export function ExitFields({ control }: ClauseFieldsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'exits' });

  return (
    <Section title="Early exits">
      {fields.map(({ id }, index) => (
        <ClauseCard key={id} title={`Early exit ${index + 1}`} onRemove={() => remove(index)}>
          <DateField control={control} name={`exits.${index}.deadline`} label="Exit deadline" />
          <TextField
            control={control}
            name={`exits.${index}.condition`}
            label="Condition"
            multiline
          />
          <OptionField
            control={control}
            name={`exits.${index}.decision`}
            label="Decision"
            choices={toChoices(EXIT_DECISION_LABELS)}
          />
        </ClauseCard>
      ))}
      <Button
        label="Add early exit"
        icon="add"
        variant="outline"
        onPress={() => append({ deadline: '', condition: '', decision: 'pending' })}
      />
    </Section>
  );
}
