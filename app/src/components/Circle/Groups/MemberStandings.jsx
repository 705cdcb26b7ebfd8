import { formatToPar } from '@golf-community/rules/common/format';
import { BOARD_PERIODS } from '@golf-community/rules/common/groupBoard';
import { useState } from 'react';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import useSession from '../../../hooks/Account/useSession';
import { useGroupBoard } from '../../../hooks/Circle/useGroups';
import useOpenGolfer from '../../../hooks/Circle/useOpenGolfer';
import styles from '../../../styles/Circle/circle.styles';
import { ChipChoice, ListRow, PagedList, Panel, Stack, Text } from '../../Common';
import { GroupSeries } from '../../Tournaments/Series/SeriesList';

const PERIODS = BOARD_PERIODS.map((days) => ({ value: days, label: `${days} days` }));

function Standing({ row: { id, name, position, rounds, toPar, bestToPar } }) {
  const openGolfer = useOpenGolfer();
  return (
    <Panel flush selected={useSession().user.id === id}>
      <ListRow
        role="link"
        onPress={() => openGolfer(id)}
        leading={
          <Text variant="strong" tone="third" figures style={styles.position}>
            {position ?? '—'}
          </Text>
        }
        title={name}
        subtitle={
          rounds > 0 ? dotted([counted(rounds, 'round'), `Best ${formatToPar(bestToPar)}`]) : 'No full round yet'
        }
        trailing={
          rounds > 0 && (
            <Text variant="heading" figures>
              {formatToPar(toPar, 1)}
            </Text>
          )
        }
      />
    </Panel>
  );
}

export default function MemberStandings({ group }) {
  const [days, setDays] = useState(BOARD_PERIODS[0]);
  const board = useGroupBoard(group.id, days);
  const [top] = board.data?.pages ?? [];
  const isFarDown = top?.mine && !top.items.some(({ id }) => id === top.mine.id);
  const header = (
    <Stack gap="sm">
      <GroupSeries groupId={group.id} />
      <ChipChoice label="Over the last" options={PERIODS} value={days} onChange={setDays} />
      <Text variant="small" tone="third">
        Average gross score to par, over 18 holes with none picked up. Private rounds and short courses are left out.
      </Text>
      {isFarDown && <Standing row={top.mine} />}
    </Stack>
  );
  return <PagedList query={board} header={header} renderItem={(row) => <Standing row={row} />} />;
}
