import { MAX_LIST_CHARACTERS } from '@golf-community/rules/schemas/tournament';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../../helpers/Common/toast.helper';
import { counted } from '../../../helpers/Common/wording.helper';
import useDiscardWarning from '../../../hooks/Common/useDiscardWarning';
import usePlayerList from '../../../hooks/Tournaments/usePlayerList';
import { Button, Page } from '../../Common';
import { TextField } from '../../Common/Form';
import ListPreview from './ListPreview';

const PLAYERS = {
  hint: 'One player a line, pasted from a chat or a spreadsheet. They need no account.',
  placeholder: 'Ann Lee 12.4\nBob Roy +1.2\nCat Diaz',
};

export const AS_A_PREVIEW = { invalidates: [], inlineRefusal: true };

/** "Add 2 players and update 1 handicap", or with `isDone` what has happened. */
function changesText(players, isDone) {
  const corrected = players.filter(({ corrects }) => corrects).length;
  const added = `${isDone ? 'Added' : 'Add'} ${counted(players.length - corrected, 'player')}`;
  const updated = `${isDone ? 'Updated' : 'Update'} ${counted(corrected, 'handicap')}`;
  if (corrected === 0) return added;
  return corrected === players.length ? updated : `${added} and ${updated.toLowerCase()}`;
}

/**
 * Reads a list with the write `preview`, enters it with `add`, and goes back once `refetch` has the new players.
 * `otherSource(show)` draws one more way of getting a list.
 */
export default function PlayerListPage({ preview, add, refetch, wording = PLAYERS, otherSource }) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const list = usePlayerList(preview);
  const allowLeaving = useDiscardWarning(text.trim() !== '');

  async function onSuccess(_answer, players) {
    allowLeaving();
    await refetch();
    showToast(changesText(players, true));
    if (navigation.isFocused()) navigation.goBack();
  }

  if (list.rows) {
    const { players } = list;
    const footer = (
      <Button
        label={changesText(players)}
        busy={add.isPending || add.isSuccess}
        disabled={players.length === 0}
        onPress={() => add.mutate(players, { onSuccess })}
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
        {...wording}
        multiline
        numberOfLines={10}
        autoCorrect={false}
        maxLength={MAX_LIST_CHARACTERS}
        error={list.refusal?.message}
        value={text}
        onChange={setText}
      />
      <Button kind="secondary" icon="file-table-outline" label="Choose a CSV or Excel file" onPress={list.readFile} />
      {otherSource?.(list.show)}
    </Page>
  );
}
