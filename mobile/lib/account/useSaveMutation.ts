import { useShowToast } from '../overlays/toastContext';
import { useServices } from '../servicesContext';
import type { MutationDraft } from '../sync/syncState';
import { describeSaveError } from './failureMessages';
import { useSignedInAccount } from './syncHooks';

/** One mutation, or the several of a bulk action, saved in order. */
type Drafts = MutationDraft | MutationDraft[];

interface SaveFeedback {
  successMessage: string;
  /** Saved when she taps "Desfazer" in the toast. */
  undo?: Drafts;
}

/** Resolves to true once the change is stored on the phone. Otherwise shows the reason and resolves to false. */
type SaveMutation = (drafts: Drafts, feedback?: SaveFeedback) => Promise<boolean>;

export function useSaveMutation(): SaveMutation {
  const { sync } = useSignedInAccount();
  const { device } = useServices();
  const showToast = useShowToast();

  return async function saveMutation(drafts: Drafts, feedback?: SaveFeedback): Promise<boolean> {
    try {
      await sync.enqueueMutations([drafts].flat());
    } catch (error) {
      showToast({ message: describeSaveError(error), isError: true });
      return false;
    }

    device.playSuccessHaptic();
    if (feedback) {
      const { successMessage, undo } = feedback;
      showToast({ message: successMessage, action: undo && { label: 'Desfazer', onPress: () => saveMutation(undo) } });
    }
    return true;
  };
}
