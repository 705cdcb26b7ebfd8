import { formatHandicap } from '@golf-community/rules/common/format';
import { countryName } from '../../../helpers/Common/countries.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { Avatar, ListRow } from '../../Common';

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
