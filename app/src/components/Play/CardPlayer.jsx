import { formatStrokes } from '@golf-community/rules/format';
import { counted } from '../../helpers/cardText.helper';
import { dotted, teeTitle } from '../../helpers/courseText.helper';
import { Button, Card, Row, Stack, Text } from '../Common';
import TeeChoice from '../Courses/TeeChoice';

export default function CardPlayer({ player, tees, onChange }) {
  const { name, retired, submitted } = player;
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
      <Row>
        <Stack gap="none" fill>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="third">
            {about}
          </Text>
        </Stack>
        {!submitted && (
          <Button
            compact
            kind="secondary"
            label={retired ? 'Rejoins' : 'Leaves'}
            aria-label={`${name} ${retired ? 'rejoins' : 'leaves'}`}
            onPress={() => onChange({ retired: !retired })}
          />
        )}
      </Row>
      {!retired && !submitted && (
        <TeeChoice
          tees={tees}
          tee={player.tee}
          onChange={(id) => onChange({ tee: tees.find((tee) => tee.id === id) })}
        />
      )}
    </Card>
  );
}
