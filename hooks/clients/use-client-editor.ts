import { clientInputSchema, findNamesake } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';
import { useCurrentAgent } from '../use-current-agent';
import { useClientSummaries } from './use-client-summaries';

interface ClientEditor extends EditorOf<typeof clientInputSchema> {
  isPlayer: boolean;
  /** The name of another client whose name equals the typed one. */
  duplicateName: string | undefined;
}

export function useClientEditor(clientId: string | undefined): ClientEditor {
  const navigation = useNavigation();
  const agent = useCurrentAgent();
  const summaries = useClientSummaries();

  const editor = useRecordEditor({
    collection: 'clients',
    schema: clientInputSchema,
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

  const [type, firstName = '', lastName] = useWatch({
    control: editor.form.control,
    name: ['type', 'firstName', 'lastName'],
  });
  const duplicate = findNamesake(summaries, { id: editor.recordId, firstName, lastName });

  return { ...editor, isPlayer: type === 'player', duplicateName: duplicate?.name };
}
