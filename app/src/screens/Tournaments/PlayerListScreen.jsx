import { MAX_LIST_CHARACTERS } from '@golf-community/rules/schemas/tournament';
import { hasTeams } from '@golf-community/rules/tournaments/eventFormat';
import { useState } from 'react';
import { Button, Page } from '../../components/Common';
import { TextField } from '../../components/Common/Form';
import ListPreview from '../../components/Tournaments/Entries/ListPreview';
import { showToast } from '../../helpers/Common/toast.helper';
import { counted } from '../../helpers/Common/wording.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import usePlayerList from '../../hooks/Tournaments/usePlayerList';
import { useTournament, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';

const PLAYERS = {
  hint: 'One player a line, pasted from a chat or a spreadsheet. They need no account.',
  placeholder: 'Ann Lee 12.4\nBob Roy +1.2\nCat Diaz',
};
const TEAMS = {
  hint: 'One team a line, or one player a line to make the teams later. They need no account.',
  placeholder: 'Eagles: Ann Lee 12.4, Bob Roy +1.2\nCat Diaz 20 & Dee Fox 8',
};

export default function PlayerListScreen({ route, navigation }) {
  const { tournamentId } = route.params;
  const [text, setText] = useState('');
  const tournament = useTournament(tournamentId);
  const list = usePlayerList(tournamentId);
  const allowLeaving = useDiscardWarning(text.trim() !== '');
  const add = useTournamentWrite('addEntries', tournamentId, {
    async onSuccess({ items }) {
      await tournament.refetch();
      allowLeaving();
      showToast(`Added ${counted(items.length, 'player')}`);
      navigation.goBack();
    },
  });

  if (list.rows) {
    const { players } = list;
    const footer = (
      <Button
        label={`Add ${counted(players.length, 'player')}`}
        busy={add.isPending}
        disabled={players.length === 0}
        onPress={() => add.mutate(players)}
      />
    );
    return (
      <Page title="Check the list" scroll={false} onBack={list.startAgain} footer={footer}>
        <ListPreview rows={list.rows} onToggle={list.toggle} />
      </Page>
    );
  }

  return (
    <Page
      title="Add a list"
      footer={
        <Button label="Preview" busy={list.isReading} disabled={!text.trim()} onPress={() => list.readText(text)} />
      }
    >
      <TextField
        label="Names and handicaps"
        {...(tournament.data && hasTeams(tournament.data) ? TEAMS : PLAYERS)}
        multiline
        numberOfLines={10}
        autoCorrect={false}
        maxLength={MAX_LIST_CHARACTERS}
        error={list.refusal?.message}
        value={text}
        onChange={setText}
      />
      <Button kind="secondary" icon="file-table-outline" label="Choose a CSV or Excel file" onPress={list.readFile} />
    </Page>
  );
}
