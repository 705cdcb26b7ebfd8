import { formatStrokes } from '@golf-community/rules/common/format';
import { teeTitle } from '@golf-community/rules/courses/tees';
import { guestSchema } from '@golf-community/rules/schemas/guest';
import { useState } from 'react';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { handicapAsTyped } from '../../helpers/Handicap/handicapText.helper';
import { handicapOfPlayer, isTypedOver } from '../../helpers/Handicap/playingIndex.helper';
import { confirmDiscard } from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { Button, ChipChoice, Panel, Row, Sheet, Stack, Text } from '../Common';
import { FormField } from '../Common/Form';
import TeeChoice from '../Courses/Scorecard/TeeChoice';
import HandicapField from '../Handicap/HandicapField';

/** What was typed for a player: a guest's name, and anyone's handicap. */
function PlayerDetailsSheet({ player, onChange, onClose }) {
  const { name, userId, index, declaredIndex } = player;
  const form = useSchemaForm(userId ? guestSchema.omit({ guestName: true }) : guestSchema, {
    guestName: name,
    declaredIndex: handicapAsTyped(declaredIndex),
  });
  const { isDirty } = form.formState;
  const save = form.handleSubmit(async (changes) => (await onChange(changes)) && onClose());
  const close = async () => (!isDirty || (await confirmDiscard())) && onClose();

  return (
    <Sheet title={name} onClose={close} footer={<Button label="Save" onPress={save} />}>
      {!userId && <FormField form={form} name="guestName" label="Guest’s name" autoCapitalize="words" maxLength={60} />}
      <FormField form={form} name="declaredIndex" as={HandicapField} ownIndex={index} onSubmitEditing={save} />
    </Sheet>
  );
}

export default function CardPlayer({ player, isAlone, sides, tees, onChange }) {
  const { name, retired, submitted } = player;
  const [isEditing, setEditing] = useState(false);
  const about = dotted([
    player.side && `Side ${player.side}`,
    teeTitle(player.tee),
    isTypedOver(player) && handicapOfPlayer(player),
    `Plays off ${formatStrokes(player.playingHandicap)}`,
    player.joinHole && `Joined on ${player.joinHole}`,
    retired && `Left after ${counted(player.thru, 'hole')}`,
    submitted && 'Submitted',
  ]);

  return (
    <Panel role="group" aria-label={name}>
      <Stack gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="third">
          {about}
        </Text>
      </Stack>
      {!retired && !submitted && player.side && (
        <ChipChoice label="Side" options={sides} value={player.side} onChange={(side) => onChange({ side })} />
      )}
      {!retired && !submitted && (
        <TeeChoice
          tees={tees}
          tee={player.tee}
          onChange={(id) => onChange({ tee: tees.find((tee) => tee.id === id) })}
        />
      )}
      {!submitted && (
        <Row>
          <Button
            compact
            fill
            kind="secondary"
            label="Edit"
            aria-label={`Edit ${name}`}
            onPress={() => setEditing(true)}
          />
          {(retired || !isAlone) && (
            <Button
              compact
              fill
              kind="secondary"
              label={retired ? 'Rejoins' : 'Leaves'}
              aria-label={`${name} ${retired ? 'rejoins' : 'leaves'}`}
              onPress={() => onChange({ retired: !retired })}
            />
          )}
        </Row>
      )}
      {isEditing && <PlayerDetailsSheet player={player} onChange={onChange} onClose={() => setEditing(false)} />}
    </Panel>
  );
}
