import { callsOffered } from '@golf-community/rules/games/calls';
import { View } from 'react-native';
import { ballLines, nameIn, shortName } from '../../../helpers/Scoring/cardText.helper';
import { isAt, isPending, playerOf } from '../../../helpers/Scoring/draft.helper';
import useCall from '../../../hooks/Games/useCall';
import useHole from '../../../hooks/Scoring/useHole';
import { useDrafts } from '../../../hooks/Scoring/useScoringState';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Button, Notice, Row, Text } from '../../Common';
import CallChoices from '../../Games/CallChoices';
import CallQuestions from '../../Games/CallQuestions';
import DoubledGuest from '../DoubledGuest';

/** Gives the hole up in each match that these players have left it blank in. */
function ConcedeButton({ number, owing }) {
  const { card } = useHole();
  const makeCall = useCall(card.id);
  const concessions = callsOffered(card, number, { nameOf: nameIn(card) }).flatMap(({ gameId, choices }) => {
    const open = card.games.find(({ id }) => id === gameId).openHoles.find((hole) => hole.number === number);
    const isTheirs = ({ concede }) => open?.playerIds.includes(concede) && owing.some(({ id }) => id === concede);
    const theirs = choices.filter(({ call }) => isTheirs(call));
    return theirs.length === 1 ? { gameId, number, call: theirs[0].call } : [];
  });
  if (concessions.length === 0) return null;
  return (
    <Button compact kind="secondary" label={`Concede hole ${number}`} onPress={() => concessions.forEach(makeCall)} />
  );
}

/** The first earlier hole that a game cannot count without a call, asked again here. */
function MissingCall() {
  const { card, place } = useHole();
  const isEarlier = ({ number }) => card.order.indexOf(number) < card.order.indexOf(place.number);
  const [missing] = card.games.flatMap(({ id, waitingFor, openHoles }) =>
    [waitingFor, ...openHoles].filter((hole) => hole?.call && isEarlier(hole)).map((hole) => ({ ...hole, id })),
  );
  const offers = missing && callsOffered(card, missing.number, { nameOf: nameIn(card), players: place.players });
  const offer = offers?.find(({ gameId, asked }) => asked && gameId === missing.id);
  if (!offer) return null;
  return (
    <View style={styles.aside}>
      <Notice tint="warning" message={`Hole ${missing.number} waits for ${missing.call}.`}>
        <CallChoices roundId={card.id} offer={offer} />
      </Notice>
    </View>
  );
}

/** The first hole that a game still needs from someone on this card. */
function BlankHole({ entry, unsavedNumber }) {
  const { card, place } = useHole();
  const owing = ({ playerIds }) => ballLines(card, place.players).filter((player) => playerIds.includes(player.id));
  const hole = card.games
    .flatMap((result) => result.openHoles)
    .find((open) => !open.call && ![place.number, unsavedNumber].includes(open.number) && owing(open).length > 0);
  if (!hole) return null;
  const { number } = hole;
  const names = owing(hole).map((player) => shortName(player, card));
  return (
    <View style={styles.aside}>
      <Notice tint="warning" message={`Hole ${number} has no score for ${names.join(' or ')}.`}>
        <Row wrap>
          <Button compact kind="secondary" label={`Score hole ${number}`} onPress={() => entry.moveTo({ number })} />
          <Button
            compact
            kind="secondary"
            label={`${names.length === 1 ? names[0] : 'They'} picked up`}
            onPress={() => entry.pickUpOn(number, owing(hole))}
          />
          <ConcedeButton number={number} owing={owing(hole)} />
        </Row>
      </Notice>
    </View>
  );
}

/** A clash on another hole. It is pinned above the footer, so that it shows however many players there are. */
export function ClashReminder({ entry }) {
  const { place } = useHole();
  const { number } =
    place.players.flatMap((player) => player.holes).find((hole) => hole.clash && hole.number !== place.number) ?? {};
  if (!number) return null;
  return (
    <Row style={styles.pinnedReminder}>
      <Text variant="small" tone="warning" fill maxFontSizeMultiplier={1.3}>
        {`Two phones disagree on hole ${number}.`}
      </Text>
      <Button compact kind="secondary" label={`Open hole ${number}`} onPress={() => entry.moveTo({ number })} />
    </Row>
  );
}

/** What needs the scorer away from this hole. It sits below the players, so that it never moves a button. */
export default function HoleReminders({ entry }) {
  const { card, place } = useHole();
  const unsaved = useDrafts((drafts) => drafts.find((draft) => !isAt(draft, card, place) && isPending(draft, card)));
  const openUnsaved = () => entry.moveTo({ number: unsaved.number, cardNumber: playerOf(card, unsaved.playerId).card });

  return (
    <>
      {unsaved && (
        <View style={styles.aside}>
          <Notice tint="warning" message={`Hole ${unsaved.number} has a score that is not saved yet.`}>
            <Button compact kind="secondary" label={`Open hole ${unsaved.number}`} onPress={openUnsaved} />
          </Notice>
        </View>
      )}
      <DoubledGuest card={card} style={styles.aside} />
      <BlankHole entry={entry} unsavedNumber={unsaved?.number} />
      <MissingCall />
      <CallQuestions card={card} style={styles.aside} />
    </>
  );
}
