import { useEffect } from 'react';
import useSession from '../Account/useSession';
import { useFriends } from '../Circle/useFriends';
import usePreference from '../Common/usePreference';

const useTypedByAccount = () => usePreference('typedHandicaps', {});

/** The handicap last typed on this phone for each account that has no index, so that nobody falls back to scratch. */
export function useTypedHandicaps() {
  const [typed, setTyped] = useTypedByAccount();

  function remember(players) {
    const latest = players
      .filter(({ userId, index }) => userId && index == null)
      .map(({ userId, declaredIndex }) => [userId, declaredIndex]);
    const known = Object.entries({ ...typed, ...Object.fromEntries(latest) }).filter(([, index]) => index != null);
    setTyped(Object.fromEntries(known));
  }

  const recall = (player) => ({ ...player, lastTyped: player.lastTyped ?? typed[player.userId] });

  return { remember, recall };
}

/** A friend's typed handicap goes with the friendship, or with their account. */
export function useFormerFriendsForgotten() {
  const { user } = useSession();
  const { data: circle, friends } = useFriends();
  const [typed, setTyped] = useTypedByAccount();

  useEffect(() => {
    const kept = Object.entries(typed).filter(([userId]) => [user, ...friends].some(({ id }) => id === userId));
    if (circle && kept.length < Object.keys(typed).length) setTyped(Object.fromEntries(kept));
  });
}
