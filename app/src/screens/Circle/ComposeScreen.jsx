import AchievementField from '../../components/Circle/Posts/AchievementField';
import MediaField from '../../components/Circle/Posts/MediaField';
import RoundField from '../../components/Circle/Posts/RoundField';
import TagsField from '../../components/Circle/Posts/TagsField';
import { Button, Notice, Page, Stack } from '../../components/Common';
import { FormField } from '../../components/Common/Form';
import UploadProgress from '../../components/Common/Media/UploadProgress';
import useComposer from '../../hooks/Circle/useComposer';
import useGroup from '../../hooks/Circle/useGroup';
import styles from '../../styles/Circle/circle.styles';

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
