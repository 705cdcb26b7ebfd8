import { formatHandicap } from '@golf-community/rules/format';
import { countryName } from '../../helpers/countries.helper';
import { dotted } from '../../helpers/courseText.helper';
import { Avatar, ListRow } from '../Common';

export default function GolferRow({ golfer, ...row }) {
  const index = golfer.handicapIndex != null && `Index ${formatHandicap(golfer.handicapIndex)}`;
  return (
    <ListRow
      leading={<Avatar name={golfer.displayName} uri={golfer.avatarUrl} />}
      title={golfer.displayName}
      subtitle={dotted([index, countryName(golfer.country)])}
      {...row}
    />
  );
}
