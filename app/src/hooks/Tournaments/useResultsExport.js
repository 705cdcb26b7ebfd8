import { shareTextFile } from '../../helpers/Device/files.helper';
import { fetchResultsCsv } from '../../services/Tournaments/tournaments.api';
import useAction from '../Common/useAction';

export default function useResultsExport({ id, name }) {
  return useAction({
    // Decoding the answer drops the byte order mark that Excel needs.
    mutationFn: async () =>
      shareTextFile({ name: `${name}.csv`, text: `\uFEFF${await fetchResultsCsv(id)}`, mimeType: 'text/csv' }),
  });
}
