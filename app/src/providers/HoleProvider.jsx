import { lineOf } from '@golf-community/rules/round/roundRights';
import HoleContext from '../context/Hole.context';
import useSession from '../hooks/Account/useSession';
import useHolePlace from '../hooks/Scoring/useHolePlace';

/** Carries a new hole or Card past hole entry's frame, to just the parts that show it. */
export default function HoleProvider({ card, lastSave, children }) {
  const place = useHolePlace(card);
  const lead = lineOf(place, useSession().user.id) ?? place.players[0];
  return <HoleContext value={{ card, place, lead, lastSave }}>{children}</HoleContext>;
}
