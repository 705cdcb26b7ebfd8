import { Button, Notice, Page, Stack } from '../../components/Common';
import AchievementField from '../../components/Compose/AchievementField';
import MediaField from '../../components/Compose/MediaField';
import RoundField from '../../components/Compose/RoundField';
import TagsField from '../../components/Compose/TagsField';
import { FormField } from '../../components/Form';
import UploadProgress from '../../components/Media/UploadProgress';
import useComposer from '../../hooks/useComposer';
import useGroup from '../../hooks/useGroup';
import styles from '../../styles/circle.styles';

export default function ComposeScreen({ route: { params = {} } }) {
  const { form, files, changeFiles, progress, submit, isSending, refusal } = useComposer(params);
  const group = useGroup(params.groupId).data;
  const audience = params.groupId ? (group?.name ?? 'the group') : 'your friends';

  const footer = (
    <Stack>
      {refusal && <Notice tint="bad" message={refusal.message} />}
      <UploadProgress progress={progress} />
      <Button label="Post" busy={isSending} onPress={submit} />
    </Stack>
  );
  return (
    <Page title="New post" subtitle={`To ${audience}`} closes footer={footer}>
      <Stack gap="lg" style={isSending && styles.sending}>
        <FormField
          form={form}
          name="text"
          label="Your post"
          placeholder="How was the golf?"
          multiline
          editable={!isSending}
        />
        <MediaField value={files} onChange={changeFiles} />
        <FormField form={form} name="roundId" as={RoundField} label="Round" />
        <FormField form={form} name="achievementKey" as={AchievementField} label="Achievement" />
        <FormField form={form} name="taggedUserIds" as={TagsField} memberIds={group?.memberIds} />
      </Stack>
    </Page>
  );
}
