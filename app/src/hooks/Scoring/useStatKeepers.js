import usePreference from '../Common/usePreference';
import useSteadyHandler from './useSteadyHandler';

const keyOf = (player) => player.userId ?? `guest:${player.name}`;

/** Whose putts, fairways, greens and penalties are open, remembered between rounds. */
export default function useStatKeepers() {
  const [choices, setChoices] = usePreference('keeps-stats', {});
  const choose = useSteadyHandler((player, keeps) => setChoices({ ...choices, [keyOf(player)]: keeps }));
  return { choiceOf: (player) => choices[keyOf(player)], choose };
}
