import { MAX_CARDS } from '@golf-community/rules/round/roundSetup';
import { typedHandicap } from '@golf-community/rules/schemas/guest';
import { useState } from 'react';
import { sideOptions } from '../../../constants/rounds.constants';
import { strokesWorking } from '../../../helpers/Games/strokesWorking.helper';
import { handicapAsTyped } from '../../../helpers/Handicap/handicapText.helper';
import { Button, ChipChoice, ListRow, RowGroup, Sheet } from '../../Common';
import { Field } from '../../Common/Form';
import HandicapField from '../../Handicap/HandicapField';
import { teeOptions } from './CourseAndTee';

function StrokesWorking({ card, player }) {
  return (
    <RowGroup>
      {strokesWorking(card, player).map((step) => (
        <ListRow key={step.title} accessible {...step} />
      ))}
    </RowGroup>
  );
}

/** The strokes follow the typing. Text that is no handicap leaves the one that the sheet opened with. */
function useHandicapText(declaredIndex, onChange) {
  const [opening] = useState(declaredIndex ?? null);
  const [text, setText] = useState(handicapAsTyped(opening));
  const [isChecked, setChecked] = useState(false);
  const problem = typedHandicap.safeParse(text).error?.issues[0].message;

  function type(typed) {
    const { success, data } = typedHandicap.safeParse(typed);
    setText(typed);
    onChange(success ? data : opening);
  }

  function check() {
    setChecked(true);
    return !problem;
  }

  return { check, field: { value: text, onChange: type, error: text === '+' && !isChecked ? null : problem } };
}

function Choice({ label, ...choice }) {
  return (
    <Field label={label}>
      <ChipChoice label={label} {...choice} />
    </Field>
  );
}

export default function DraftPlayerSheet({ setup, player, line, onClose }) {
  const { mode, players } = setup.plan.request;
  const change = (changes) => setup.changePlayer(player.id, changes);
  const handicap = useHandicapText(player.declaredIndex, (declaredIndex) => change({ declaredIndex }));
  const moveTo = (field) => (to) => setup.movePlayer(player.id, field, to);
  const cardCount = Math.min(MAX_CARDS, new Set(players.map((other) => other.card)).size + 1);
  const cards = Array.from({ length: cardCount }, (_, at) => ({ value: at + 1, label: `Card ${at + 1}` }));

  return (
    <Sheet
      title={player.name}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => handicap.check() && onClose()} />}
    >
      <HandicapField ownIndex={player.index} {...handicap.field} />
      {setup.course.teeSets.length > 1 && (
        <Choice
          label="Tee"
          options={teeOptions(setup.course).map(({ value, label }) => ({ value, label }))}
          value={player.tee.id}
          onChange={(teeId) => change({ teeId: teeId === setup.tee.id ? null : teeId })}
        />
      )}
      {player.side && (
        <Choice label="Side" options={sideOptions(players)} value={player.side} onChange={moveTo('side')} />
      )}
      {mode === 'group' && <Choice label="Card" options={cards} value={player.card} onChange={moveTo('card')} />}
      {line && <StrokesWorking card={setup.plan.card} player={line} />}
      {players.length > 1 && (
        <Button kind="danger" compact label="Take off the card" onPress={() => setup.removePlayer(player.id)} />
      )}
    </Sheet>
  );
}
