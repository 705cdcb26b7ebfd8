import { useRef, useState } from 'react';
import { dayKey } from '../../helpers/Common/calendar.helper';
import { showToast } from '../../helpers/Common/toast.helper';
import { counted } from '../../helpers/Common/wording.helper';
import { shareViewAsImage } from '../../helpers/Device/snapshot.helper';
import { tagFriendsIn } from '../../services/Rounds/rounds.api';
import useAction from '../Common/useAction';
import useScorekeeper from '../Scoring/useScorekeeper';

/** The picture needs no signal. Tags do, so they fail and are retried apart from it. */
export default function useShareRound(card) {
  const { outbox } = useScorekeeper();
  const posterRef = useRef(null);
  const [taggedIds, setTaggedIds] = useState([]);

  const tagging = useAction({
    async mutationFn(userIds) {
      // A friend should open the card as it is on this phone.
      await outbox.flush();
      return tagFriendsIn(card.id, userIds);
    },
    onSuccess({ taggedUserIds }) {
      setTaggedIds([]);
      showToast(`Tagged ${counted(taggedUserIds.length, 'friend')}`);
    },
  });
  const picture = useAction({
    mutationFn: () => shareViewAsImage(posterRef, `${card.courseName} ${dayKey(card.startedAt)}`),
  });

  function share() {
    if (taggedIds.length > 0) tagging.mutate(taggedIds);
    picture.mutate();
  }

  return { posterRef, taggedIds, setTaggedIds, share, isBusy: picture.isPending };
}
