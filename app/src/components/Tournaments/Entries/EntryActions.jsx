import { teeTitle } from '@golf-community/rules/courses/tees';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { hasTeams, isMatchPlay, ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { byTeam, isPlaying, teamName, withTeammates } from '@golf-community/rules/tournaments/teams';
import { ENTRY_STATUSES, eventTee } from '@golf-community/rules/tournaments/tournament';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { dotted } from '../../../helpers/Common/wording.helper';
import { confirm } from '../../../helpers/Device/confirm.helper';
import { teamOptions } from '../../../helpers/Tournaments/teams.helper';
import {
  entriesOn,
  flightOf,
  handicapText,
  mayLink,
  namesakes,
  namesOf,
  nextStart,
  startText,
} from '../../../helpers/Tournaments/tournament.helper';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { ListRow, PickerSheet, RowGroup } from '../../Common';
import FlightStartSheet from '../Flights/FlightStartSheet';
import EntrySheet from './EntrySheet';

const STATUSES = Object.entries(ENTRY_STATUSES).map(([value, { name }]) => ({ value, label: name }));
const NEW_FLIGHT = { value: 'new', label: 'A new flight' };

const flightsWithRoom = (event, entry, movers = withTeammates(event, event.entries, [entry])) =>
  event.flights
    .map((flight) => ({ flight, mates: entriesOn(event, flight) }))
    .filter(
      ({ flight, mates }) =>
        flight.id !== entry.roundId && [...mates, ...movers].filter(isPlaying).length <= PLAYERS_ON_A_CARD,
    )
    .map(({ flight, mates }) => ({
      value: flight.id,
      label: startText(flight),
      hint: namesOf(mates),
      aliases: namesOf(mates),
    }));

/** What the organiser can do to one entry. */
export default function EntryActions({ event, entry }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const change = useTournamentWrite('changeEntry', event.id);
  const move = useTournamentWrite('moveEntry', event.id);
  const swap = useTournamentWrite('swapEntries', event.id);
  const link = useTournamentWrite('linkEntry', event.id);
  const unlink = useTournamentWrite('unlinkEntry', event.id);
  const startFlight = useTournamentWrite('startFlight', event.id);

  const entryId = entry.id;
  const isInPlay = event.status !== 'finished';
  const optionOf = (other) => ({ value: other.id, label: other.name, hint: startText(flightOf(event, other)) });
  const swappable = event.entries.filter(
    (other) =>
      isPlaying(other) &&
      other.roundId &&
      other.roundId !== entry.roundId &&
      (!isMatchPlay(event) || other.team === entry.team),
  );
  const teamOptionOf = (team) => ({ ...optionOf(team[0]), label: teamName(team) });
  const mayMove = isInPlay && !(isMatchPlay(event) && entry.started);
  const movesTeam = ranksTeams(event);
  const namesake = namesakes(event).find(({ listed }) => listed.id === entryId)?.joined;
  const linkable = event.entries.filter((other) => mayLink(entry, other));
  const linkOptions = [
    ...(namesake ? [{ ...optionOf(namesake), hint: 'Same name' }] : []),
    ...linkable.filter((other) => other !== namesake).map(optionOf),
  ];

  const row = (name, icon, title, subtitle) => (
    <ListRow {...{ icon, title, subtitle }} onPress={() => setSheet(name)} />
  );
  const close = () => setSheet(null);
  const picker = (name, props) => <PickerSheet open={sheet === name} onClose={close} {...props} />;

  function openPaperCard() {
    const open = (roundId, playerId) => navigation.navigate(ROUTES.ENTRANT_PAPER_CARD, { roundId, playerId });
    const onSuccess = (card) => open(card.id, card.players.find((line) => line.entryId === entryId).id);
    if (entry.roundId) open(entry.roundId, entry.playerId);
    else startFlight.mutate({ entryIds: [entryId] }, { onSuccess });
  }

  async function askToLink(otherId) {
    const { name, started } = linkable.find(({ id }) => id === otherId);
    const outcome = started
      ? 'keeps their scores, which then count off the handicap and tee on your list'
      : 'takes over this entry, with its flight and scores';
    const message = `${name} ${outcome}. Their own entry goes for good.`;
    if (await confirm({ title: 'Are they the same player?', message, confirmLabel: 'Link them' }))
      link.mutate({ entryId, otherId });
  }

  async function askToUnlink() {
    const message = `The entry goes back to the name on your list, with its flight and scores. ${entry.name}’s account is no longer in the tournament.`;
    if (await confirm({ title: 'Is this the wrong account?', message, confirmLabel: 'Unlink', destructive: true }))
      unlink.mutate(entryId);
  }

  return (
    <>
      <RowGroup>
        {(entry.roundId || (isInPlay && !isMatchPlay(event))) && (
          <ListRow
            icon="table-edit"
            title="Enter a paper card"
            subtitle="Or correct any hole"
            onPress={openPaperCard}
          />
        )}
        {row('status', 'flag-outline', 'Status', ENTRY_STATUSES[entry.status].name)}
        {row(
          'entry',
          'account-edit-outline',
          'Tee and handicap',
          dotted([teeTitle(eventTee(event, entry.teeSetId)), handicapText(entry)]),
        )}
        {isInPlay && hasTeams(event) && row('team', 'account-group-outline', 'Team', entry.team ?? 'None yet')}
        {mayMove &&
          row(
            'move',
            'account-arrow-right-outline',
            entry.roundId ? 'Move to another flight' : 'Put in a flight',
            movesTeam ? 'Their team goes with them' : entry.started && 'Their scores go with them',
          )}
        {mayMove &&
          entry.roundId &&
          isPlaying(entry) &&
          swappable.length > 0 &&
          row('swap', 'swap-horizontal', movesTeam ? 'Swap flights with another team' : 'Swap with another player')}
        {linkable.length > 0 &&
          row(
            'link',
            'link-variant',
            'Link to an account',
            namesake ? `${namesake.name} has joined` : 'If they have joined with the code',
          )}
        {entry.linked && entry.userId ? (
          <ListRow
            icon="link-variant-off"
            title="Unlink from this account"
            subtitle="If someone else took this name"
            onPress={askToUnlink}
          />
        ) : null}
      </RowGroup>
      {picker('status', {
        title: 'Status',
        options: STATUSES,
        value: entry.status,
        onChange: (status) => change.mutate({ entryId, status }),
      })}
      {picker('team', {
        title: 'Teams with room',
        options: teamOptions(event, entry),
        value: entry.team,
        onChange: (team) => change.mutate({ entryId, team }),
      })}
      {picker('move', {
        title: 'Flights with room',
        options: [...flightsWithRoom(event, entry), ...(isMatchPlay(event) ? [] : [NEW_FLIGHT])],
        onChange: (flightId) =>
          flightId === NEW_FLIGHT.value ? setSheet('newFlight') : move.mutate({ entryId, flightId }),
      })}
      {picker('swap', {
        title: 'Swap with',
        options: movesTeam ? byTeam(swappable).map(teamOptionOf) : swappable.map(optionOf),
        onChange: (otherId) => swap.mutate({ entryId, otherId }),
      })}
      {picker('link', { title: 'Who joined with the code', options: linkOptions, onChange: askToLink })}
      {sheet === 'entry' && <EntrySheet event={event} entry={entry} onClose={close} />}
      {sheet === 'newFlight' && (
        <FlightStartSheet
          title="New flight"
          event={event}
          start={nextStart(event)}
          onSave={(start) => move.mutateAsync({ entryId, ...start })}
          onClose={close}
        />
      )}
    </>
  );
}
