import type { ReactElement } from 'react';

import { OwnerField } from '@/components/clients/owner-field';
import { PositionField } from '@/components/clients/position-field';
import { ClubField } from '@/components/clubs/club-field';
import { Banner } from '@/components/feedback/banner';
import { CountryField } from '@/components/forms/country-field';
import { DateField } from '@/components/forms/date-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { OptionField } from '@/components/forms/option-field';
import {
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NumberField,
  TextField,
} from '@/components/forms/text-field';
import { Section } from '@/components/primitives/section';
import { CLIENT_TYPE_LABELS, JIFF_STATUS_LABELS } from '@/constants/labels/clients';
import { useClientEditor } from '@/hooks/clients/use-client-editor';
import type { StackScreenProps } from '@/navigation/param-lists';
import { toChoices } from '@/utils/choices';

const TYPICAL_BIRTH_DATE = '2000-01-01';

export function ClientEditorScreen({ route }: StackScreenProps<'ClientEditor'>): ReactElement {
  const { clientId } = route.params;
  const editor = useClientEditor(clientId);
  const { control } = editor.form;

  return (
    <EditorLayout title={clientId ? 'Edit client' : 'New client'} editor={editor}>
      <OptionField
        control={control}
        name="type"
        label="Type"
        choices={toChoices(CLIENT_TYPE_LABELS)}
      />
      <TextField control={control} name="firstName" label="First name" {...NAME_INPUT_PROPS} />
      <TextField control={control} name="lastName" label="Last name" {...NAME_INPUT_PROPS} />
      {editor.duplicateName && (
        <Banner
          tone="warning"
          icon="copy-outline"
          title={`${editor.duplicateName} is already a client`}
          message="You can still save if this is someone else."
        />
      )}
      <PositionField
        control={control}
        name="positions"
        label={editor.isPlayer ? 'Positions' : 'Role'}
        hint={editor.isPlayer ? undefined : 'Type any role, such as Forwards coach.'}
      />
      <ClubField control={control} name="currentClubId" label="Current club" isOptional />
      <DateField
        control={control}
        name="birthDate"
        label="Date of birth"
        isOptional
        suggestedDate={TYPICAL_BIRTH_DATE}
      />
      <CountryField control={control} name="nationality" label="Nationality" />
      {editor.isPlayer && (
        <>
          <OptionField
            control={control}
            name="jiffStatus"
            label="JIFF"
            choices={toChoices(JIFF_STATUS_LABELS)}
          />
          <NumberField control={control} name="heightCm" label="Height (cm)" />
          <NumberField control={control} name="weightKg" label="Weight (kg)" />
        </>
      )}

      <Section title="Contact" />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" autoComplete="off" />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        autoComplete="off"
        {...EMAIL_INPUT_PROPS}
      />

      <Section title="Representation" />
      <OwnerField
        control={control}
        name="ownerAgentId"
        label="Owner agent"
        hint="The owner gets this client’s reminders."
      />
      <DateField control={control} name="mandateEndDate" label="Mandate end" isOptional />
    </EditorLayout>
  );
}
