import { scoreOn } from '@golf-community/rules/round/cardProgress';
import { editedScore } from '@golf-community/rules/round/holeScore';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Empty, Page, Text } from '../../components/Common';
import StrokesField from '../../components/Scoring/Card/StrokesField';
import RoundPage from '../../components/Scoring/RoundPage';
import Awaiting from '../../components/Tournaments/Awaiting';
import { showToast } from '../../helpers/Common/toast.helper';
import { counted } from '../../helpers/Common/wording.helper';
import { ballOf } from '../../helpers/Rounds/featuredLine.helper';
import { holeOf } from '../../helpers/Scoring/cardText.helper';
import { savedScore } from '../../helpers/Scoring/draft.helper';
import { boxScore, PICKED_UP } from '../../helpers/Scoring/paperCard.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useRound, useRoundAction } from '../../hooks/Scoring/useKeptRounds';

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
  return editedScore(saved, { strokes, pickedUp, putts }, holeOf(player, number).par);
}

/** Only the boxes that the organiser changes are written, so a marker's scores arriving meanwhile are left alone. */
function PaperCardPage({ card, player }) {
  const navigation = useNavigation();
  const attempt = useRoundAction(card.id);
  const [atFirst] = useState(() => boxesOf(player));
  const [boxes, setBoxes] = useState(atFirst);
  const [isSaving, setSaving] = useState(false);
  const changed = player.tee.holes
    .map(({ number }, i) => ({ number, box: boxes[i] }))
    .filter(({ box }, i) => box !== atFirst[i]);
  const allowLeaving = useDiscardWarning(changed.length > 0);

  async function save() {
    setSaving(true);
    for (const { number, box } of changed) {
      const score = { playerId: player.id, correction: true, ...correctedScore(player, number, box) };
      if (!(await attempt({ type: 'score', number, scores: [score] }))) return setSaving(false);
    }
    allowLeaving();
    showToast(`Saved ${counted(changed.length, 'hole')}`);
    navigation.goBack();
  }

  return (
    <RoundPage
      title="Paper card"
      subtitle={player.name}
      footer={<Button label="Save card" busy={isSaving} disabled={changed.length === 0} onPress={save} />}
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
  const round = useRound(route.params.roundId);
  const player = round.data?.players.find(({ id }) => id === route.params.playerId);
  return (
    <Awaiting title="Paper card" query={round}>
      {(card) =>
        player ? (
          <PaperCardPage card={card} player={ballOf(card, player)} />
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
