import { addDays, getNextSeasonEnd, type ImportOptions, type ImportResult } from '@openside/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { CountryField } from '@/components/forms/country-field';
import { DateField } from '@/components/forms/date-field';
import { OptionField } from '@/components/forms/option-field';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/primitives/section';
import { DATE_ORDER_LABELS } from '@/constants/labels/imports';
import { useToday } from '@/hooks/use-today';
import { toChoices } from '@/utils/choices';

interface DetailsStepProps {
  control: Control<ImportOptions>;
  result: ImportResult;
}

export function DetailsStep({
  control,
  result: { requiredChoices, ambiguousDateColumns },
}: DetailsStepProps): ReactElement {
  const previousSeasonEnd = getNextSeasonEnd(addDays(useToday(), -365));
  const dateExamples = ambiguousDateColumns
    .map(({ header, sampleValue }) => `${sampleValue} in “${header}”`)
    .join(', ');

  return (
    <ScrollBody maxWidth="form" isRefreshable={false}>
      <Section title="What the file does not say" />
      {requiredChoices.includes('dateOrder') && (
        <OptionField
          control={control}
          name="dateOrder"
          label="Date order"
          hint={`For dates such as ${dateExamples}.`}
          choices={toChoices(DATE_ORDER_LABELS)}
        />
      )}
      {requiredChoices.includes('defaultContractStartDate') && (
        <DateField
          control={control}
          name="defaultContractStartDate"
          label="Contract start"
          hint="For contracts that have an end but no start in the file."
          suggestedDate={addDays(previousSeasonEnd, 1)}
        />
      )}
      {requiredChoices.includes('defaultClubCountry') && (
        <CountryField
          control={control}
          name="defaultClubCountry"
          label="Country of new clubs"
          hint="You can change it for each club later, in Team Admin."
          includesHomeNations
        />
      )}
    </ScrollBody>
  );
}
