import { idsOf } from '@golf-community/rules/games/sides';
import { ANONYMOUS_NAME } from '@golf-community/rules/round/roundActions';
import { isOutOfReach, mayScoreFor, onlyMarks } from '@golf-community/rules/round/roundRights';
import { View } from 'react-native';
import { showToast } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import useSession from '../../hooks/Account/useSession';
import useScorekeeper from '../../hooks/Scoring/useScorekeeper';
import { Button, Notice } from '../Common';

/** Two guests of one name whom this golfer could merge. */
function namesakesOn(card, userId) {
  if (card.tournamentId || onlyMarks(card, userId) || card.players.some((line) => isOutOfReach(line, userId)))
    return undefined;
  const isNamed = ({ guestName }) => guestName && guestName !== ANONYMOUS_NAME;
  const guests = card.players.filter((line) => isNamed(line) && mayScoreFor(card, line, userId));
  const namedAs = ({ name }) => guests.filter((guest) => guest.name.toLowerCase() === name.toLowerCase());
  return guests
    .map(namedAs)
    .find((lines) => lines.length > 1)
    ?.slice(0, 2);
}

/** Draws nothing unless a guest seems to be on the card twice. */
export default function DoubledGuest({ card, style }) {
  const keeper = useScorekeeper();
  const pair = namesakesOn(card, useSession().user.id);
  if (!pair) return null;
  const [{ name }] = pair;

  async function merge() {
    const isSure = await confirm({
      title: `Is there only one ${name}?`,
      message: 'Every score is kept. Where the two lines differ, you choose the right one. This cannot be undone.',
      confirmLabel: 'Merge',
    });
    if (isSure) await keeper.mergeGuests(card.id, idsOf(pair)).catch((error) => showToast(error.message));
  }

  return (
    <View style={style}>
      <Notice tint="warning" message={`${name} is in this round twice. If they are two people, rename one.`}>
        <Button compact kind="secondary" label="Merge the two lines" onPress={merge} />
      </Notice>
    </View>
  );
}
