import type { ClubList, ListLink, ListStatus } from '@openside/domain';

import { useServices } from '../use-services';

interface ListActions {
  /** The expiry of the list's newest club link; null when no link works. */
  activeLinkExpiresAt: string | null;
  setStatus(status: ListStatus): Promise<void>;
  deleteList(onDeleted: () => void): Promise<void>;
  handleShare(): Promise<void>;
  handleRevokeLinks(): Promise<void>;
}

export function useListActions(list: ClubList): ListActions {
  const { adapters, feedback, lists, records } = useServices();
  const { id, name, linkExpiresAt } = list;

  function openShareSheet(link: ListLink): Promise<void> {
    return adapters.sharing.shareText(name, `${name}\n${link.url}`).catch(() =>
      feedback.showToast({
        tone: 'error',
        message: 'The link could not be shared.',
        action: { label: 'Retry', onPress: () => openShareSheet(link) },
      }),
    );
  }

  async function handleRevokeLinks(): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Revoke the club’s access?',
      message: 'Every link to this list stops working. You can share a new one at any time.',
      confirmLabel: 'Revoke links',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await feedback.runAction(
      () => lists.revokeLinks(id),
      () => feedback.showSuccess('Links revoked'),
    );
  }

  return {
    activeLinkExpiresAt:
      linkExpiresAt && Date.parse(linkExpiresAt) > adapters.clock.getTime() ? linkExpiresAt : null,
    setStatus: (status) =>
      feedback.runAction(
        () => records.updateRecord('lists', { ...list, status }),
        () => feedback.showSuccess(`Marked as ${status}`),
      ),
    deleteList: (onDeleted) =>
      feedback.runDeletion({
        noun: 'List',
        warning: 'Its links stop working. Players stay put forward, with the club’s answers.',
        deleteRecord: () => records.deleteRecord('lists', id),
        onDeleted,
      }),
    handleShare: () => feedback.runAction(() => lists.createLink(id), openShareSheet),
    handleRevokeLinks,
  };
}
