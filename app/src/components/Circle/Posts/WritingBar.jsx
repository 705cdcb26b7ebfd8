import styles from '../../../styles/Circle/circle.styles';
import layout from '../../../styles/Common/layout.styles';
import { Button, Row } from '../../Common';
import { FormField } from '../../Common/Form';

export default function WritingBar({ label, multiline, writing: { form, name, isSending, submit } }) {
  const typing = multiline ? { multiline, grows: true } : { enterKeyHint: 'send', onSubmitEditing: submit };
  return (
    <Row style={styles.commentBar}>
      <FormField form={form} name={name} label={label} {...typing} style={layout.fill} />
      <Button label="Send" busy={isSending} onPress={submit} />
    </Row>
  );
}
