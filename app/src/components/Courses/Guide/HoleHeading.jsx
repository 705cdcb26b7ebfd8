import { strokesFromTee } from '@golf-community/rules/courses/scorecard';
import { View } from 'react-native';
import { dotted } from '../../../helpers/Common/wording.helper';
import { strokesText } from '../../../helpers/Courses/courseText.helper';
import { playingIndexOf } from '../../../helpers/Handicap/playingIndex.helper';
import useSession from '../../../hooks/Account/useSession';
import styles from '../../../styles/Courses/guide.styles';
import { Row, Stack, Text } from '../../Common';

export default function HoleHeading({ number, name, tee, unit, mappedLength, isMapped }) {
  const hole = tee?.holes[number - 1];
  const index = playingIndexOf(useSession().user);
  const strokes = hole && strokesFromTee(index, tee).byHole?.[number - 1];
  const length = hole?.[unit] ?? mappedLength;
  return (
    <Row gap="md">
      <View accessible role="heading" aria-level={2} aria-label={`Hole ${number}`} style={styles.numberDisc}>
        <Text variant="title" tone="onDark">
          {number}
        </Text>
      </View>
      <Stack gap="none" fill>
        {name ? (
          <Text variant="eyebrow" tone="third">
            {name}
          </Text>
        ) : null}
        <Text variant="heading">{hole ? `Par ${hole.par}` : `Hole ${number}`}</Text>
        {hole?.strokeIndex ? (
          <Text variant="small" tone="third">
            {dotted([`${strokes ? 'SI' : 'Stroke index'} ${hole.strokeIndex}`, strokesText(strokes)])}
          </Text>
        ) : null}
      </Stack>
      {length ? (
        <View accessible style={styles.holeLength}>
          <Text variant="heading" figures>
            {length}
          </Text>
          <Text variant="small" tone="third">
            {hole?.[unit] ? unit : `${unit}, ${isMapped ? 'mapped' : 'direct'}`}
          </Text>
        </View>
      ) : null}
    </Row>
  );
}
