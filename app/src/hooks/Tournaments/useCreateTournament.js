import { useState } from 'react';
import { TOURNAMENT_KEYS } from '../../constants/tournaments.constants';
import { newId } from '../../helpers/Device/id.helper';
import { createTournament } from '../../services/Tournaments/tournaments.api';
import useAction from '../Common/useAction';
import useScorekeeper from '../Scoring/useScorekeeper';

/** A course or tee just added is sent first. The id is made once, so that a retry makes one tournament. */
export default function useCreateTournament() {
  const [id] = useState(newId);
  const { outbox } = useScorekeeper();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return useAction({
    mutationFn: (details) => outbox.flush().then(() => createTournament({ ...details, id, timeZone })),
    invalidates: [TOURNAMENT_KEYS.mine],
    inlineRefusal: true,
  });
}
