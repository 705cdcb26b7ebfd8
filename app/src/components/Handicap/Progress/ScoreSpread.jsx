import { sum } from '@golf-community/rules/common/arithmetic';
import { View } from 'react-native';
import { counted } from '../../../helpers/Common/wording.helper';
import styles from '../../../styles/Handicap/handicap.styles';
import { Panel, Row, Section, Text } from '../../Common';

const SPREAD_LABELS = { eagle: 'Eagles', birdie: 'Birdies', par: 'Pars', bogey: 'Bogeys', double: 'Doubles+' };

export default function ScoreSpread({ now, before }) {
  const holes = sum(Object.values(now).map(({ count }) => count));
  if (holes === 0) return null;
  const widest = Math.max(...[now, before ?? {}].flatMap(Object.values).map(({ percent }) => percent));
  const barFor = ({ percent }) => [styles.bar, { width: `${(100 * percent) / widest}%` }];

  return (
    <Section title="Eagles to doubles">
      <Panel>
        {Object.entries(SPREAD_LABELS).map(([name, label]) => (
          <Row key={name} accessible>
            <Text variant="label" maxFontSizeMultiplier={1.1} style={styles.barLabel}>
              {label}
            </Text>
            <View style={styles.track}>
              <View style={barFor(now[name])} />
              {before ? <View style={[barFor(before[name]), styles.earlierBar]} /> : null}
            </View>
            <Text variant="small" tone="second" figures style={styles.barFigure}>
              {now[name].count} · {Math.round(now[name].percent)}%
            </Text>
          </Row>
        ))}
        <Text variant="caption" tone="third">
          Over {counted(holes, 'hole')}.{before ? ' The thin bars are the rounds before.' : ''}
        </Text>
      </Panel>
    </Section>
  );
}
