import MediaField from '../../components/Circle/Posts/MediaField';
import RoundField from '../../components/Circle/Posts/RoundField';
import { Button, Notice, Page, Stack } from '../../components/Common';
import { FormField, PickerField } from '../../components/Common/Form';
import UploadProgress from '../../components/Common/Media/UploadProgress';
import TagFriendsRow from '../../components/Rounds/TagFriendsRow';
import { dotted } from '../../helpers/Common/wording.helper';
import useComposer from '../../hooks/Circle/useComposer';
import { useFriends } from '../../hooks/Circle/useFriends';
import { useGroup } from '../../hooks/Circle/useGroups';
import { useProgress } from '../../hooks/Handicap/useHandicap';
import styles from '../../styles/Circle/circle.styles';

/** Drawn only for a golfer who has something to choose. */
function AchievementField(field) {
  const earned = useProgress().data?.achievements ?? [];
  if (earned.length === 0) return null;
  const options = earned.map(({ key, title, detail, courseName }) => ({
    value: key,
    label: title,
    hint: dotted([detail, courseName]),
  }));
  return <PickerField {...field} options={[{ value: null, label: 'None' }, ...options]} />;
}

/** In a group's post, `memberIds` narrows the choice to friends who can read it. */
function TagsField({ value, onChange, memberIds }) {
  const { friends } = useFriends();
  const outsiderIds = friends.map(({ id }) => id).filter((id) => memberIds && !memberIds.includes(id));
  if (friends.length === outsiderIds.length && value.length === 0) return null;
  return <TagFriendsRow value={value} onChange={onChange} exceptIds={outsiderIds} hint="They are told of your post." />;
}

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
