import { formatHandicap } from '@golf-community/rules/common/format';
import { isTypedOver } from '../../helpers/Handicap/playingIndex.helper';
import { Notice } from '../Common';

const said = ({ name, index, declaredIndex }) =>
  `${name} is off a typed ${formatHandicap(declaredIndex)} in this round, not their ${formatHandicap(index)}.`;

/** Tells the whole card of anyone who is not playing off their own index. */
export default function TypedHandicaps({ card }) {
  const typedOver = card.players.filter(isTypedOver);
  if (typedOver.length === 0) return null;
  return <Notice tint="neutral" icon="pencil-outline" message={typedOver.map(said).join(' ')} />;
}
