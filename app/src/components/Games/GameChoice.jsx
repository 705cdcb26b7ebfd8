import { GAMES_BY_MODE } from '@golf-community/rules/games/games';
import { GAMES } from '../../constants/rounds.constants';
import { Segments, Stack, Text } from '../Common';

export default function GameChoice({ setup: { draft, set } }) {
  const options = GAMES_BY_MODE[draft.mode].map((game) => ({ value: game, label: GAMES[game].label }));
  return (
    <Stack gap="xs">
      <Segments label="Game" options={options} value={draft.game} onChange={(game) => set({ game, allowance: null })} />
      <Text variant="small" tone="third">
        {GAMES[draft.game].hint}
      </Text>
    </Stack>
  );
}
