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

/** Reads a list with the write `preview`, enters it with `add`, and goes back once `refetch` has the new players. */
export default function PlayerListPage({ preview, add, refetch, wording = PLAYERS }) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const list = usePlayerList(preview);
  const allowLeaving = useDiscardWarning(text.trim() !== '');

  async function onSuccess({ items }) {
    allowLeaving();
    await refetch();
    showToast(`Added ${counted(items.length, 'player')}`);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (list.rows) {
    const { players } = list;
    const footer = (
      <Button
        label={`Add ${counted(players.length, 'player')}`}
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
    </Page>
  );
}
