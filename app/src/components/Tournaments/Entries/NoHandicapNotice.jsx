import { counted } from '../../../helpers/Common/wording.helper';
import { Notice } from '../../Common';

export default function NoHandicapNotice({ count }) {
  if (count === 0) return null;
  const who = `${counted(count, 'player')} ${count === 1 ? 'has' : 'have'}`;
  return <Notice tint="warning" message={`${who} no handicap, and will play off scratch unless you set one.`} />;
}
