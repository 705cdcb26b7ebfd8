import { formatHandicap } from '@golf-community/rules/common/format';
import { WHS_REASONS } from '../../constants/handicap.constants';
import { Notice, Text } from '../Common';

export default function UnofficialNote({ record: { index, whsEstimate } }) {
  const differs = whsEstimate && whsEstimate.index !== index;
  return (
    <Notice tint="neutral" message="This is not an official Handicap Index. A club or golf association issues those.">
      {differs ? (
        <Text variant="small" tone="second">
          <Text variant="label">WHS estimate: {formatHandicap(whsEstimate.index)}.</Text> The World Handicap System{' '}
          {whsEstimate.reasons.map((reason) => WHS_REASONS[reason]).join(', and ')}.
        </Text>
      ) : null}
    </Notice>
  );
}
