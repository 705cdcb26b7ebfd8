import { takesPart } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ROUND_KEYS } from '../../constants/rounds.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { fetchNewFlight } from '../../services/Rounds/rounds.api';
import useSession from '../Account/useSession';

/** Turns a screen that shows a tournament card to the golfer's new one, when they have been moved off it. */
export default function useFollowFlight(roundId, { data: card, error }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const isOffCard = error?.status === 404 || Boolean(card?.tournamentId && !takesPart(card, userId));
  const newRoundId = useQuery({
    queryKey: ROUND_KEYS.newFlight(roundId),
    queryFn: () => fetchNewFlight(roundId),
    enabled: isOffCard,
    gcTime: 0,
    meta: { persist: false },
  }).data?.roundId;

  useEffect(() => {
    if (!newRoundId) return;
    showToast('Your flight has changed. Your scores are on this card.');
    navigation.setParams({ roundId: newRoundId });
  }, [navigation, newRoundId]);
}
