import { strokesWorking } from '../../../helpers/Games/strokesWorking.helper';
import { ListRow, RowGroup } from '../../Common';

export default function StrokesWorking({ card, player }) {
  return (
    <RowGroup>
      {strokesWorking(card, player).map((step) => (
        <ListRow key={step.title} accessible {...step} />
      ))}
    </RowGroup>
  );
}
