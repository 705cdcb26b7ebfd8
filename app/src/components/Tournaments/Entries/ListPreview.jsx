import { formatHandicap } from '@golf-community/rules/common/format';
import { FlatList } from 'react-native';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { handicapText } from '../../../helpers/Tournaments/tournament.helper';
import layout from '../../../styles/Common/layout.styles';
import { Empty, Icon, ListRow, Notice, Stack } from '../../Common';
import NoHandicapNotice from './NoHandicapNotice';
import TickRow from './TickRow';

function factsOf({ userId, declaredIndex, team, repeated, corrects }) {
  if (corrects) return `${handicapText(corrects)} becomes ${formatHandicap(declaredIndex)}`;
  const handicap = userId ? 'Plays off their own index' : handicapText({ index: declaredIndex });
  return dotted([team, handicap, repeated && 'Same name as another player']);
}

/** What was read from a list. Lines that could not be read come first, so that they are not missed. */
export default function ListPreview({ rows, onToggle }) {
  const unread = rows.filter((row) => row.problem);
  const row = ({ item, item: { id, line, name, problem, ticked } }) =>
    problem ? (
      <ListRow
        title={dotted([`Line ${line}`, name])}
        subtitle={problem}
        trailing={<Icon name="alert-circle-outline" tone="bad" />}
      />
    ) : (
      <TickRow title={name} subtitle={factsOf(item)} ticked={ticked} onPress={() => onToggle(id)} />
    );

  return (
    <FlatList
      data={[...unread, ...rows.filter((each) => !each.problem)]}
      keyExtractor={({ id }) => id}
      renderItem={row}
      ListHeaderComponent={
        <Stack gap="sm" style={layout.gutter}>
          {unread.length > 0 && (
            <Notice
              tint="warning"
              message={`${counted(unread.length, 'line')} could not be read, and will be left out.`}
            />
          )}
          <NoHandicapNotice
            count={rows.filter((each) => each.ticked && !each.userId && each.declaredIndex === null).length}
          />
        </Stack>
      }
      ListEmptyComponent={
        <Empty icon="text-box-search-outline" title="No names found" message="Give one player a line." />
      }
    />
  );
}
