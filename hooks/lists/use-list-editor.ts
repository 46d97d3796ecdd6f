import {
  getPositionLabel,
  type ListInput,
  listInputSchema,
  MAX_NAME_LENGTH,
  type Replica,
} from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { StackParamList } from '@/navigation/param-lists';
import { selectEntries } from '@/stores/selectors/lists';
import {
  getSubmittedNames,
  type MarketRow,
  selectMarketRows,
  selectSubmittedPlayers,
} from '@/stores/selectors/market';
import { appendSubmittedNames } from '@/utils/market-labels';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';
import { useSubmittedPlayers } from '../market/use-submissions';
import { useRecord, useReplica } from '../use-replica';
import { useServices } from '../use-services';

type ListEditorParams = StackParamList['ListEditor'];

interface ListEditor extends EditorOf<typeof listInputSchema> {
  /** Set once the list is sent, after which its club cannot change. */
  fixedClubName: string | undefined;
  opportunityId: string | null | undefined;
  /** The chosen club's open opportunities, and the chosen one even when it is closed. */
  opportunityChoices: MarketRow[];
  handleSelectClub(clubId: string): void;
}

function getDefaultName(replica: Replica, clubId: string, position?: string): string {
  const club = replica.clubs.get(clubId);
  const subject = position ? `${getPositionLabel(position)} options` : 'Players';
  return club ? `${subject} for ${club.name}`.slice(0, MAX_NAME_LENGTH) : '';
}

/** A list for an opportunity starts with the players put forward whom the club has not rejected. */
function getNewListValues(replica: Replica, params: ListEditorParams): Required<ListInput> {
  const opportunityId = params.opportunityId ?? null;
  const { clubId = '', position } = replica.opportunities.get(opportunityId ?? '') ?? {};
  const clientIds =
    params.clientIds ??
    selectSubmittedPlayers(replica, opportunityId)
      .filter(({ submission }) => submission.status !== 'rejected')
      .filter(({ summary }) => !summary.client.archived)
      .map(({ submission }) => submission.clientId);
  const name = getDefaultName(replica, clubId, position);
  return { clubId, opportunityId, name, status: 'draft', clientIds };
}

export function useListEditor(params: ListEditorParams): ListEditor {
  const navigation = useNavigation();
  const { feedback, stores } = useServices();
  const storedList = useRecord('lists', params.listId);
  const storedClub = useRecord('clubs', storedList?.clubId);
  const [newListValues] = useState(() =>
    getNewListValues(stores.records.getState().replica, params),
  );
  const [defaultName, setDefaultName] = useState(newListValues.name);
  const editor = useRecordEditor({
    collection: 'lists',
    schema: listInputSchema,
    noun: 'List',
    recordId: params.listId,
    newRecordId: params.newListId,
    getValues(list, replica) {
      if (!list || params.listId) return list ?? newListValues;
      // A conflict reloads a new list that an earlier attempt stored.
      const entries = selectEntries(replica, list.id);
      return { ...list, clientIds: entries.map(({ clientId }) => clientId) };
    },
    onSaved: params.listId ? undefined : ({ id }) => openCreatedList(id),
  });
  const { control, getValues, setValue } = editor.form;
  const [clubId, opportunityId] = useWatch({ control, name: ['clubId', 'opportunityId'] });
  const submittedPlayers = useSubmittedPlayers(opportunityId);

  function openCreatedList(listId: string): void {
    // The players whom the opportunity itself supplied are not duplicates.
    const prefilledIds = params.opportunityId ? newListValues.clientIds : [];
    const chosenIds = (getValues('clientIds') ?? []).filter((id) => !prefilledIds.includes(id));
    const names = getSubmittedNames(submittedPlayers, chosenIds);
    if (names.length > 0) {
      feedback.showToast({ tone: 'info', message: appendSubmittedNames('List saved', names) });
    }
    navigation.navigate('ListDetail', { listId });
  }

  function handleSelectClub(selectedClubId: string): void {
    if (selectedClubId === clubId) return;
    setValue('opportunityId', null);
    if (getValues('name') !== defaultName) return;
    const name = getDefaultName(stores.records.getState().replica, selectedClubId);
    setDefaultName(name);
    setValue('name', name, { shouldValidate: true });
  }

  return {
    ...editor,
    fixedClubName: storedList?.status === 'draft' ? undefined : storedClub?.name,
    opportunityId,
    opportunityChoices: useReplica(selectMarketRows).filter(
      ({ opportunity }) =>
        opportunity.clubId === clubId &&
        (opportunity.status === 'open' || opportunity.id === opportunityId),
    ),
    handleSelectClub,
  };
}
