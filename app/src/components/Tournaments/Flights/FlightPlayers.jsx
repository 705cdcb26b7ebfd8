import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { isMatchPlay, ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { byTeam, teamName, withTeammates } from '@golf-community/rules/tournaments/teams';
import { dotted } from '../../../helpers/Common/wording.helper';
import { handicapText, namesOf, withoutFlight } from '../../../helpers/Tournaments/tournament.helper';
import { Section, Text } from '../../Common';
import TickList from '../Entries/TickList';

/** Those whose ids are ticked, and the teams that go with them. */
export function tickedEntries(event, entryIds) {
  const ticked = entryIds.flatMap((entryId) => event.entries.find(({ id }) => id === entryId) ?? []);
  return withTeammates(event, event.entries, ticked);
}

function instruction(event, hasOffers) {
  if (!hasOffers) return 'Everyone else has a flight. The organiser can add you to one.';
  if (isMatchPlay(event)) return `Tick who is playing, ${event.teamSize} a side.`;
  return `Tick ${ranksTeams(event) ? 'which teams are' : 'who is'} playing, up to four in all.`;
}

/** Ticks a new flight's players: whole teams where teams stay together, and in a match of two teams, some of each. */
export default function FlightPlayers({ event, ownEntry, value, onChange }) {
  const ticked = tickedEntries(event, value);
  const room = PLAYERS_ON_A_CARD - ticked.length;
  const waiting = withoutFlight(event);
  const hasPlaceOnSide = ({ team }) => ticked.filter((entry) => team && entry.team === team).length < event.teamSize;

  const playerOption = (entry) => ({
    id: entry.id,
    title: entry.name,
    subtitle: dotted([isMatchPlay(event) && entry.team, handicapText(entry)]),
    fits: room > 0 && (!isMatchPlay(event) || (hasPlaceOnSide(entry) && byTeam([...ticked, entry]).length <= 2)),
  });
  const teamOption = (team) => ({
    id: team[0].id,
    title: teamName(team),
    subtitle: namesOf(team),
    fits: team.length <= room,
  });
  const isOwn = ({ id }) => id === ownEntry?.id;
  const optionsAmong = (entries) =>
    ranksTeams(event)
      ? byTeam(entries)
          .filter((team) => !team.some(isOwn))
          .map(teamOption)
      : entries.filter((entry) => !isOwn(entry)).map(playerOption);
  const list = (entries, searchLabel) => (
    <TickList options={optionsAmong(entries)} {...{ value, onChange, searchLabel }} />
  );

  const teams = byTeam(waiting);
  const isTwoTeams = isMatchPlay(event) && teams.length === 2 && waiting.every((entry) => entry.team);
  const fillsFlight = ownEntry && value.length === 1 && ranksTeams(event) && room < event.teamSize;
  if (fillsFlight) return <Text tone="second">{`${teamName(ticked)}: ${namesOf(ticked)}`}</Text>;
  return (
    <>
      <Text variant="small" tone="second">
        {instruction(event, optionsAmong(waiting).length > 0)}
      </Text>
      {isTwoTeams
        ? teams.map((team) => (
            <Section key={teamName(team)} title={teamName(team)}>
              {list(team, `Search ${teamName(team)}`)}
            </Section>
          ))
        : list(waiting)}
    </>
  );
}
