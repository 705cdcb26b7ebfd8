import { shareTextFile } from '../../helpers/Device/files.helper';
import { fetchRoundsCsv } from '../../services/Handicap/handicap.api';
import useAction from '../Common/useAction';

// Decoding the answer drops this mark, without which Excel garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';

export default function useRoundsExport() {
  return useAction({
    mutationFn: async () =>
      shareTextFile({
        name: 'golf-rounds.csv',
        text: BYTE_ORDER_MARK + (await fetchRoundsCsv()),
        mimeType: 'text/csv',
      }),
  });
}
