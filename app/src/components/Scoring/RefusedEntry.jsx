import { confirm } from '../../helpers/Device/confirm.helper';
import { Button, Panel, Row, Text } from '../Common';
import HandOverScores from './HandOverScores';

export default function RefusedEntry({ entry, title, onRetry, onDiscard }) {
  async function discard() {
    const isSure = await confirm({
      title: 'Discard this for good?',
      message: `${title}. It is only on this phone, and so is anything that is waiting on it.`,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isSure) onDiscard(entry);
  }

  return (
    <Panel role="group" aria-label={title}>
      <Text variant="eyebrow" tone="third">
        {entry.courseName}
      </Text>
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="bad">
        {entry.refusal}
      </Text>
      {entry.type === 'addPlayer' && <HandOverScores joining={entry} />}
      <Row>
        <Button compact fill kind="danger" label="Discard" onPress={discard} />
        <Button compact fill label="Try again" onPress={() => onRetry(entry)} />
      </Row>
    </Panel>
  );
}
