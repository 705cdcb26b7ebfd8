import { View } from 'react-native';
import styles from '../../styles/Booking/teeTimes.styles';
import { Row } from '../Common';

const STEPS = ['course', 'time', 'confirm'];

export default function StepDots({ step }) {
  const current = STEPS.indexOf(step);
  const lookOf = (at) => (at === current ? styles.currentStep : at < current ? styles.doneStep : styles.laterStep);
  return (
    <Row accessible role="img" aria-label={`Step ${current + 1} of ${STEPS.length}`} style={styles.steps}>
      {STEPS.map((name, at) => (
        <View key={name} style={lookOf(at)} />
      ))}
    </Row>
  );
}
