import useStanding from '../../hooks/Games/useStanding';
import { Panel, Stack, Text } from '../Common';
import GroupBoard from './GroupBoard';
import MatchHoles from './MatchHoles';

/** The match, the better-ball totals, or a group's board or skins. Draws nothing for the other modes. */
export default function GameStanding({ card }) {
  const { summary, net, setNet } = useStanding(card);
  if (!summary) return null;
  return (
    <Stack gap="md">
      <Panel dark>
        <Stack gap="none">
          <Text variant="subheading" tone="onDark">
            {summary.headline}
          </Text>
          <Text variant="small" tone="onDarkSecond">
            {summary.detail}
          </Text>
        </Stack>
        {card.match ? <MatchHoles card={card} /> : null}
      </Panel>
      {card.mode === 'group' && <GroupBoard card={card} net={net} onChangeNet={setNet} />}
    </Stack>
  );
}
