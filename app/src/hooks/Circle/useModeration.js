import { showToast } from '../../helpers/Common/toast.helper';
import { blockGolfer, fetchBlocked, sendReport, unblockGolfer } from '../../services/Circle/moderation.api';
import useAction, { EVERY_QUERY } from '../Common/useAction';
import { usePagedQuery } from '../Common/usePagedQuery';

export const useBlocked = () => usePagedQuery({ queryKey: ['blocked'], fetchPage: fetchBlocked });

export const useReport = (kind, subjectId, onSent) =>
  useAction({
    mutationFn: (reason) => sendReport({ kind, subjectId, reason }),
    onSuccess() {
      onSent();
      showToast('Reported. The editor will look at it.');
    },
  });

export const useBlock = (golfer, onBlocked) =>
  useAction({
    mutationFn: () => blockGolfer(golfer.id),
    invalidates: [EVERY_QUERY],
    onSuccess() {
      onBlocked();
      showToast(`${golfer.displayName} is blocked`);
    },
  });

export const useUnblock = (golfer) =>
  useAction({
    mutationFn: () => unblockGolfer(golfer.id),
    invalidates: [EVERY_QUERY],
    onSuccess: () => showToast(`${golfer.displayName} is unblocked`),
  });
