import { MAX_MEMBERS, teamCalled } from '@golf-community/rules/series/series';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button, Chip, ChipRow, Empty, ListRow, Page, Row, Stack, Text } from '../../components/Common';
import AddPlayersSheet from '../../components/Rounds/AddPlayersSheet';
import Awaiting from '../../components/Tournaments/Awaiting';
import MemberSheet from '../../components/Tournaments/Series/MemberSheet';
import { ROUTES } from '../../constants/routes.constants';
import { dotted } from '../../helpers/Common/wording.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { newId } from '../../helpers/Device/id.helper';
import { handicapText } from '../../helpers/Tournaments/tournament.helper';
import useSession from '../../hooks/Account/useSession';
import { useSeries, useSeriesWrite } from '../../hooks/Tournaments/useSeries';
import boardStyles from '../../styles/Tournaments/leaderboard.styles';
import styles from '../../styles/Tournaments/series.styles';
import { teamColours } from '../../theme';

function AddMembers({ series, isPlaying }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const [isOpen, setOpen] = useState(false);
  const add = useSeriesWrite('addMembers', series.id);
  const enrol = (players) => add.mutate(players.map((player) => ({ ...player, id: newId() })));
  return (
    <>
      {!isPlaying && <Button kind="quiet" label="I’m playing too" onPress={() => enrol([{ userId: user.id }])} />}
      <Row>
        <Button fill kind="secondary" label="Add players" busy={add.isPending} onPress={() => setOpen(true)} />
        <Button
          fill
          label="Add a list"
          onPress={() => navigation.navigate(ROUTES.ROSTER_LIST, { seriesId: series.id })}
        />
      </Row>
      {isOpen && (
        <AddPlayersSheet
          addLabel="Add friends"
          takenIds={series.members.map(({ userId }) => userId)}
          takenNames={series.members.map(({ name }) => name)}
          freePlaces={MAX_MEMBERS - series.members.length}
          onAdd={enrol}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function LeaveButton({ series, memberId }) {
  const navigation = useNavigation();
  const leave = useSeriesWrite('removeMember', series.id, {
    onSuccess: () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.SCORE }),
  });
  const message = 'You come off the standings, and keep the cards that you have played.';
  const question = { title: `Leave ${series.name}?`, message, confirmLabel: 'Leave', destructive: true };
  return (
    <Button
      kind="quietDanger"
      label="Leave the series"
      busy={leave.isPending}
      onPress={async () => (await confirm(question)) && leave.mutate(memberId)}
    />
  );
}

/** A cup's player who has no team is offered both, a tap each. */
function MemberRow({ series, member, onEdit }) {
  const change = useSeriesWrite('changeMember', series.id);
  const { teams } = series.options;
  const team = teamCalled(teams, member.team);
  const handicap =
    member.userId && member.declaredIndex === null ? 'Their own index' : handicapText({ index: member.declaredIndex });
  return (
    <Stack gap="none">
      <ListRow
        leading={team && <View style={[styles.swatch, { backgroundColor: teamColours[team.colour] }]} />}
        title={member.name}
        subtitle={dotted([member.team, onEdit && handicap])}
        onPress={onEdit}
      />
      {onEdit && !team && teams.length > 0 ? (
        <View style={styles.teamChoice}>
          <ChipRow>
            {teams.map(({ name }) => (
              <Chip
                key={name}
                icon="plus"
                label={name}
                onPress={() => change.mutate({ memberId: member.id, team: name })}
              />
            ))}
          </ChipRow>
        </View>
      ) : null}
    </Stack>
  );
}

function RosterPage({ series, isOrganiser, ownMember }) {
  const [edited, setEdited] = useState(null);
  const { members, options } = series;
  const sizes = options.teams.map(({ name }) => `${name} ${members.filter(({ team }) => team === name).length}`);
  const footer = isOrganiser ? (
    <AddMembers series={series} isPlaying={Boolean(ownMember)} />
  ) : (
    ownMember && <LeaveButton series={series} memberId={ownMember.id} />
  );
  return (
    <Page title="Players" subtitle={dotted(sizes) || series.name} scroll={false} footer={footer}>
      <FlatList
        data={members}
        style={boardStyles.list}
        keyExtractor={({ id }) => id}
        initialNumToRender={14}
        renderItem={({ item }) => (
          <MemberRow series={series} member={item} onEdit={isOrganiser ? () => setEdited(item) : undefined} />
        )}
        ListEmptyComponent={
          <Empty
            icon="account-multiple-outline"
            title="No players yet"
            message="They are added once, for every round, and need no accounts."
          />
        }
        ListFooterComponent={
          isOrganiser && members.length > 0 ? (
            <Text variant="small" tone="third" style={boardStyles.footnote}>
              A player claims their name by joining any round with its code.
            </Text>
          ) : null
        }
      />
      {edited ? <MemberSheet series={series} member={edited} onClose={() => setEdited(null)} /> : null}
    </Page>
  );
}

export default function RosterScreen({ route }) {
  const query = useSeries(route.params.seriesId);
  return (
    <Awaiting title="Players" query={query}>
      {(series) => <RosterPage series={series} isOrganiser={query.isOrganiser} ownMember={query.ownMember} />}
    </Awaiting>
  );
}
