import { counted } from '../../helpers/Scoring/cardText.helper';
import useOutbox from '../../hooks/Scoring/useOutbox';
import { Notice } from '../Common';

export default function QueuedSubmits() {
  const queued = useOutbox().waiting.filter((entry) => entry.type === 'submit').length;
  if (queued === 0) return null;
  return (
    <Notice
      icon="cloud-upload-outline"
      message={`${counted(queued, 'round')} queued on this phone. Your index updates once sent.`}
    />
  );
}
