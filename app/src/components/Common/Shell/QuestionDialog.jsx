import { useSyncExternalStore } from 'react';
import { Modal, View } from 'react-native';
import { questionStore } from '../../../helpers/Common/question.helper';
import styles from '../../../styles/Common/overlays.styles';
import { Button, Panel, Stack, Text } from '../index';

/** Draws `confirm` in the web build, where `Alert` does nothing. */
export default function QuestionDialog() {
  const question = useSyncExternalStore(questionStore.subscribe, questionStore.get);
  if (!question) return null;
  const { title, message, confirmLabel, otherLabel, cancelLabel = 'Cancel', destructive, answer } = question;

  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.dialogDock}>
        <View style={styles.scrim} />
        <Panel style={styles.dialog}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {message ? <Text tone="second">{message}</Text> : null}
          <Stack gap="sm" style={styles.dialogButtons}>
            <Button kind="secondary" label={cancelLabel} onPress={() => answer(false)} />
            {otherLabel ? <Button kind="secondary" label={otherLabel} onPress={() => answer(otherLabel)} /> : null}
            <Button kind={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => answer(true)} />
          </Stack>
        </Panel>
      </View>
    </Modal>
  );
}
