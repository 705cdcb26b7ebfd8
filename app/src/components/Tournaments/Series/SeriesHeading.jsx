import { boardRule, outcomeText } from '../../../helpers/Tournaments/series.helper';
import { Icon, Row, Stack, Text } from '../../Common';
import CupScore from './CupScore';

/** A series' name, rule and outcome, with a cup's score, for a dark ground. */
export default function SeriesHeading({ board }) {
  const outcome = outcomeText(board);
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title" tone="onDark">
          {board.name}
        </Text>
        <Text variant="small" tone="onDarkSecond">
          {boardRule(board)}
        </Text>
      </Stack>
      {outcome ? (
        <Row gap="sm">
          <Icon name="trophy-outline" tone="sky" />
          <Text variant="subheading" tone="sky" fill>
            {outcome}
          </Text>
        </Row>
      ) : null}
      {board.teams ? <CupScore board={board} /> : null}
    </Stack>
  );
}
