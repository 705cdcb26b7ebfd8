import usePreference from '../Common/usePreference';

/** The handicap last typed on this phone for each account that has no index, so that nobody falls back to scratch. */
export default function useTypedHandicaps() {
  const [typed, setTyped] = usePreference('typedHandicaps', {});

  function remember(players) {
    const latest = players.filter(({ userId }) => userId).map(({ userId, declaredIndex }) => [userId, declaredIndex]);
    const known = Object.entries({ ...typed, ...Object.fromEntries(latest) }).filter(([, index]) => index != null);
    setTyped(Object.fromEntries(known));
  }

  const recall = (player) => player.declaredIndex ?? (player.index == null ? typed[player.userId] : null) ?? null;

  return { remember, recall };
}
