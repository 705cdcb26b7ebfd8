import { formatStrokes } from '@golf-community/rules/common/format';
import { useState } from 'react';
import { SIDE_OPTIONS } from '../../constants/rounds.constants';
import { dotted, teeTitle } from '../../helpers/Courses/courseText.helper';
import { counted } from '../../helpers/Scoring/cardText.helper';
import { Button, Card, ChipChoice, Row, Stack, Text } from '../Common';
import TeeChoice from '../Courses/Scorecard/TeeChoice';
import PlayerDetailsSheet from './PlayerDetailsSheet';

export default function CardPlayer({ player, tees, onChange }) {
  const { name, retired, submitted } = player;
  const [isEditing, setEditing] = useState(false);
  const hasTypedDetails = !player.userId || player.index === null;
  const about = dotted([
    player.side && `Side ${player.side}`,
    teeTitle(player.tee),
    `Plays off ${formatStrokes(player.playingHandicap)}`,
    player.joinHole && `Joined on ${player.joinHole}`,
    retired && `Left after ${counted(player.thru, 'hole')}`,
    submitted && 'Submitted',
  ]);

  return (
    <Card role="group" aria-label={name}>
      <Stack gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="third">
          {about}
        </Text>
      </Stack>
      {!retired && !submitted && player.side && (
        <ChipChoice label="Side" options={SIDE_OPTIONS} value={player.side} onChange={(side) => onChange({ side })} />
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
          {hasTypedDetails && (
            <Button
              compact
              fill
              kind="secondary"
              label="Edit"
              aria-label={`Edit ${name}`}
              onPress={() => setEditing(true)}
            />
          )}
          <Button
            compact
            fill
            kind="secondary"
            label={retired ? 'Rejoins' : 'Leaves'}
            aria-label={`${name} ${retired ? 'rejoins' : 'leaves'}`}
            onPress={() => onChange({ retired: !retired })}
          />
        </Row>
      )}
      {isEditing && <PlayerDetailsSheet player={player} onChange={onChange} onClose={() => setEditing(false)} />}
    </Card>
  );
}
