import { formatClock } from '../../../helpers/Common/calendar.helper';
import { Badge, Notice } from '../../Common';

export default function LiveStatus({ card, staleSince }) {
  if (staleSince) {
    return <Notice tint="warning" message={`Not updating. These are the scores as of ${formatClock(staleSince)}.`} />;
  }
  if (card.status !== 'in_progress') return <Badge label="Finished" icon="flag-checkered" />;
  return <Badge label="Live" tint="good" icon="access-point" />;
}
