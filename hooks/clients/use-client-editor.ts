import { type Client, clientInputSchema, findClientWithSameName } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';
import { useCurrentAgent } from '../use-current-agent';
import { useRecord } from '../use-replica';
import { useClientSummaries } from './use-client-summaries';

interface ClientEditor extends EditorOf<typeof clientInputSchema> {
  isPlayer: boolean;
  /** The name of another client whose name equals the typed one. */
  duplicateName: string | undefined;
}

type ClientValues = z.input<typeof clientInputSchema>;

/**
 * Ignores what was typed in the fields that only a player's form shows. The form itself keeps
 * those values, so they reappear when `type` changes back.
 */
function revertHiddenFields(values: ClientValues, storedClient: Client | undefined): ClientValues {
  if (values.type === 'player') return values;
  const { jiffStatus, heightCm, weightKg } = storedClient ?? {};
  return { ...values, jiffStatus, heightCm, weightKg };
}

export function useClientEditor(clientId: string | undefined): ClientEditor {
  const navigation = useNavigation();
  const agent = useCurrentAgent();
  const summaries = useClientSummaries();
  const storedClient = useRecord('clients', clientId);

  const editor = useRecordEditor({
    collection: 'clients',
    schema: z
      .transform((values: ClientValues) => revertHiddenFields(values, storedClient))
      .pipe(clientInputSchema),
    noun: 'Client',
    recordId: clientId,
    getValues: (client) =>
      client ?? {
        type: 'player' as const,
        firstName: '',
        lastName: '',
        nationality: [],
        positions: [],
        jiffStatus: 'unknown' as const,
        ownerAgentId: agent.id,
      },
    onSaved({ id }) {
      if (!clientId) navigation.navigate('ClientDetail', { clientId: id });
    },
  });

  const { control, clearErrors } = editor.form;
  const [type, firstName = '', lastName] = useWatch({
    control,
    name: ['type', 'firstName', 'lastName'],
  });
  const duplicate = findClientWithSameName(summaries, { id: editor.recordId, firstName, lastName });
  const isPlayer = type === 'player';

  useEffect(() => {
    if (!isPlayer) clearErrors(['jiffStatus', 'heightCm', 'weightKg']);
  }, [isPlayer, clearErrors]);

  return { ...editor, isPlayer, duplicateName: duplicate?.name };
}
