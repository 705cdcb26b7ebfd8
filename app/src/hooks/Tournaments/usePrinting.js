import { PAPERS } from '@golf-community/rules/tournaments/papers';
import { shareFile } from '../../helpers/Device/files.helper';
import { fetchPaper } from '../../services/Tournaments/tournaments.api';
import useSession from '../Account/useSession';
import useAction from '../Common/useAction';
import usePreference from '../Common/usePreference';
import useLengthUnit from '../Courses/useLengthUnit';

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'DO', 'GT', 'PA', 'PR', 'VE'];

/** `print(kind)` opens a paper's PDF in the share sheet, or in a browser downloads it. `busyKind` is the one being made. */
export default function usePrinting(event) {
  const { country } = useSession().user;
  const [size, setSize] = usePreference('paper-size', LETTER_COUNTRIES.includes(country) ? 'Letter' : 'A4');
  const [codes, setCodes] = usePreference('paper-codes', true);
  const [unit, setUnit] = useLengthUnit();
  const printing = useAction({
    async mutationFn(kind) {
      const content = await fetchPaper(event.id, { kind, size, unit, codes });
      await shareFile({ name: `${event.name} - ${PAPERS[kind].name}.pdf`, content, mimeType: 'application/pdf' });
    },
  });
  const busyKind = printing.isPending ? printing.variables : null;
  return { size, setSize, codes, setCodes, unit, setUnit, print: printing.mutate, busyKind };
}
