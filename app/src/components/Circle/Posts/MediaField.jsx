import { MAX_IMAGES, MEDIA_LIMITS } from '@golf-community/rules/common/mediaLimits';
import { View } from 'react-native';
import { pickMedia } from '../../../helpers/Device/mediaPicker.helper';
import styles from '../../../styles/Circle/circle.styles';
import { Button, IconButton, IconDisc, ListRow, Row, RowGroup, Tappable } from '../../Common';
import { Field } from '../../Common/Form';
import Photo from '../../Common/Media/Photo';

function Previews({ photos, onRemove }) {
  return (
    <View style={styles.previews}>
      {photos.map((photo, place) => (
        <View key={photo.uri} style={styles.preview}>
          <Photo url={photo.uri} label={`Photo ${place + 1}`} />
          <Tappable label={`Remove photo ${place + 1}`} onPress={() => onRemove(photo)} style={styles.unpick}>
            <IconDisc name="close" tint="dark" size={26} />
          </Tappable>
        </View>
      ))}
    </View>
  );
}

/** `value` is files from `pickMedia`: up to four photos, or one video unless `photosOnly`. */
export default function MediaField({ value: files, onChange, photosOnly }) {
  const hasVideo = files[0]?.kind === 'video';
  const imagesLeft = hasVideo ? 0 : MAX_IMAGES - files.length;
  const add = async (kind, limit) => onChange([...files, ...(await pickMedia(kind, limit))]);
  const remove = (file) => onChange(files.filter((other) => other !== file));

  return (
    <Field label={`Up to ${MAX_IMAGES} photos${photosOnly ? '' : ', or a video'}`} hint={!photosOnly && MEDIA_LIMITS}>
      {hasVideo && (
        <RowGroup>
          <ListRow
            icon="video-outline"
            title="Video attached"
            trailing={<IconButton icon="close" label="Remove video" onPress={() => onChange([])} />}
          />
        </RowGroup>
      )}
      {!hasVideo && files.length > 0 && <Previews photos={files} onRemove={remove} />}
      <Row>
        {imagesLeft > 0 && (
          <Button
            fill
            compact
            kind="secondary"
            icon="image-outline"
            label="Add photos"
            onPress={() => add('image', imagesLeft)}
          />
        )}
        {files.length === 0 && !photosOnly && (
          <Button
            fill
            compact
            kind="secondary"
            icon="video-outline"
            label="Add video"
            onPress={() => add('video', 1)}
          />
        )}
      </Row>
    </Field>
  );
}
