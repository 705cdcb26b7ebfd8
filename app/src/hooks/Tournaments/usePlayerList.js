import { MAX_LIST_FILE_BYTES } from '@golf-community/rules/schemas/tournament';
import { useState } from 'react';
import { toBase64 } from '../../helpers/Common/bytes.helper';
import { showToast } from '../../helpers/Common/toast.helper';
import { pickFile } from '../../helpers/Device/files.helper';
import { newId } from '../../helpers/Device/id.helper';

/** Reads a pasted list or a file into `rows` to tick. Each row has its own id, so that a retry adds nobody twice. */
export default function usePlayerList(preview) {
  const [rows, setRows] = useState(null);
  const onSuccess = ({ items }) =>
    setRows(
      items.map((row) => ({ ...row, id: newId(), ticked: !row.problem && (!row.repeated || Boolean(row.corrects)) })),
    );
  const read = (list) => preview.mutate(list, { onSuccess });

  async function readFile() {
    const file = await pickFile();
    if (file?.size > MAX_LIST_FILE_BYTES) showToast(`Keep the file to ${MAX_LIST_FILE_BYTES / 1000} kB.`);
    else if (file) read({ file: toBase64(await file.readBytes()) });
  }

  return {
    rows,
    players: rows
      ?.filter((row) => row.ticked)
      .map(({ id, userId, name, declaredIndex, team, corrects }) => ({
        id,
        userId,
        name,
        declaredIndex,
        team,
        corrects,
      })),
    isReading: preview.isPending,
    refusal: preview.refusal,
    readText: (text) => read({ text }),
    readFile,
    show: onSuccess,
    toggle: (id) => setRows(rows.map((row) => (row.id === id ? { ...row, ticked: !row.ticked } : row))),
    startAgain: () => setRows(null),
  };
}
