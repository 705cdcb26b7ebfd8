import { formatDate } from '../../../helpers/Common/calendar.helper';
import { Button, Card, Text } from '../../Common';

export default function DateQuestion({ question, onAnswer }) {
  return (
    <Card>
      <Text variant="subheading">Which day is {question.example}?</Text>
      <Text tone="second">The dates in this file read either way. Your answer goes for them all.</Text>
      {['dayFirst', 'monthFirst'].map((order) => (
        <Button key={order} kind="secondary" label={formatDate(question[order])} onPress={() => onAnswer(order)} />
      ))}
    </Card>
  );
}
