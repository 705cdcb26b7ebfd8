import { holeOn, scoreOn } from '@golf-community/rules/round/cardProgress';
import { editedScore } from '@golf-community/rules/round/holeScore';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Empty, IconButton, Page, PickerSheet, Row, Text } from '../../components/Common';
import StrokesField from '../../components/Scoring/Card/StrokesField';
import RoundPage from '../../components/Scoring/RoundPage';
import Awaiting from '../../components/Tournaments/Awaiting';
import { showToast } from '../../helpers/Common/toast.helper';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { ballOf } from '../../helpers/Rounds/featuredLine.helper';
import { savedScore } from '../../helpers/Scoring/draft.helper';
import { boxScore, PICKED_UP } from '../../helpers/Scoring/paperCard.helper';
import useDiscardWarning, { confirmDiscard } from '../../hooks/Common/useDiscardWarning';
import { useRound, useRoundAction } from '../../hooks/Scoring/useKeptRounds';
import useCardsToEnter from '../../hooks/Tournaments/useCardsToEnter';

const boxesOf = (player) =>
  player.tee.holes
    .map(({ number }) => scoreOn(player, number))
    .map((score) => (score ? (score.strokes ?? PICKED_UP) : null));

/** New strokes keep the stats that were recorded with the old, except putts that no longer fit. */
function correctedScore(player, number, box) {
  if (box === null) return { cleared: true };
  const saved = savedScore(player, number);
  const { strokes, pickedUp = false } = boxScore(box);
  const putts = saved.putts > strokes ? null : saved.putts;
  return editedScore(saved, { strokes, pickedUp, putts }, holeOn(player, number).par);
}

/** Cards come in in any order, so any player's is a search away. */
function CardChooser({ cards, current, hasTyped, onChoose }) {
  const [isOpen, setOpen] = useState(false);
  const open = async () => setOpen(!hasTyped || (await confirmDiscard()));
  return (
    <>
      <IconButton icon="account-search-outline" label="Another player’s card" onPress={open} />
      <PickerSheet
        open={isOpen}
        title="Whose card?"
        options={cards.map(({ playerId, name, start, isIn }) => ({
          value: playerId,
          label: name,
          hint: dotted([start, isIn && 'Card in']),
        }))}
        value={current?.playerId}
        onChange={(chosenId) => onChoose(cards.find(({ playerId }) => playerId === chosenId))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** Only the boxes that the organiser changes are written, so a marker's scores arriving meanwhile are left alone. */
function PaperCardPage({ card, player, enteredIds, onEntered }) {
  const navigation = useNavigation();
  const attempt = useRoundAction(card.id);
  const [atFirst] = useState(() => boxesOf(player));
  const [boxes, setBoxes] = useState(atFirst);
  const [isSaving, setSaving] = useState(false);
  const changed = player.tee.holes
    .map(({ number }, i) => ({ number, box: boxes[i] }))
    .filter(({ box }, i) => box !== atFirst[i]);
  const allowLeaving = useDiscardWarning(changed.length > 0);

  const cards = useCardsToEnter(card.tournamentId).map((each) => ({
    ...each,
    isIn: each.isIn || each.playerIds.some((id) => enteredIds.includes(id)),
  }));
  const at = cards.findIndex(({ playerIds }) => playerIds.includes(player.id));
  const next = [...cards.slice(at + 1), ...cards.slice(0, Math.max(0, at))].find(({ isIn }) => !isIn);
  const turnTo = ({ roundId, playerId }) => navigation.setParams({ roundId, playerId });

  function leave() {
    allowLeaving();
    showToast(`Saved ${counted(changed.length, 'hole')}`);
    navigation.goBack();
  }

  function goOn() {
    showToast(`Saved ${player.name}`);
    onEntered(player.id);
    turnTo(next);
  }

  async function save(then) {
    setSaving(true);
    for (const { number, box } of changed) {
      const score = { playerId: player.id, correction: true, ...correctedScore(player, number, box) };
      if (!(await attempt({ type: 'score', number, scores: [score] }))) return setSaving(false);
    }
    then();
  }

  const saving = { fill: true, disabled: changed.length === 0 || isSaving };
  const footer = (
    <Row>
      <Button {...saving} kind={next && 'secondary'} label="Save card" onPress={() => save(leave)} />
      {next ? <Button {...saving} label="Save and next" onPress={() => save(goOn)} /> : null}
    </Row>
  );

  return (
    <RoundPage
      title={player.name}
      subtitle="Paper card"
      action={
        cards.length > 1 && (
          <CardChooser cards={cards} current={cards[at]} hasTyped={changed.length > 0} onChoose={turnTo} />
        )
      }
      footer={footer}
    >
      <StrokesField
        label="Strokes"
        holes={player.tee.holes}
        value={boxes}
        onChange={setBoxes}
        autoFocus={player.thru === 0}
      />
      <Text variant="small" tone="third">
        Only you can change a hole that you enter here. Changing a score that is already there shows in Corrections.
      </Text>
    </RoundPage>
  );
}

export default function EntrantPaperCardScreen({ route }) {
  // The board learns of a card a few seconds after it is saved.
  const [enteredIds, setEnteredIds] = useState([]);
  const round = useRound(route.params.roundId);
  const player = round.data?.players.find(({ id }) => id === route.params.playerId);
  return (
    <Awaiting title="Paper card" query={round}>
      {(card) =>
        player ? (
          <PaperCardPage
            key={player.id}
            enteredIds={enteredIds}
            onEntered={(id) => setEnteredIds([...enteredIds, id])}
            card={card}
            player={ballOf(card, player)}
          />
        ) : (
          <Page title="Paper card">
            <Empty
              icon="account-arrow-right-outline"
              title="They have changed flight"
              message="Go back and open their card again."
            />
          </Page>
        )
      }
    </Awaiting>
  );
}
