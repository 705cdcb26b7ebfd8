import { useFocusEffect } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { mediaUri } from '../../../helpers/Common/mediaUrl.helper';
import { showToast } from '../../../helpers/Common/toast.helper';
import styles from '../../../styles/Common/pictures.styles';
import { IconDisc, Tappable } from '../index';
import Photo from './Photo';

const WIDESCREEN = 16 / 9;

function Playback({ url, onFailure }) {
  const player = useVideoPlayer(mediaUri(url));
  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFailure());
  return <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />;
}

/** Fetches only its poster until it is pressed, so that a list of videos costs little data. It stops when its screen is left. */
export default function Clip({ url, posterUrl, aspectRatio = WIDESCREEN }) {
  // The link as it was when pressed: a renewed signature must not restart the video.
  const [playing, setPlaying] = useState(null);
  useFocusEffect(useCallback(() => () => setPlaying(null), []));
  const screen = [styles.frame, styles.screen, { aspectRatio }];

  function giveUp() {
    setPlaying(null);
    showToast('That video could not be played. Check your connection and try again.');
  }

  return playing ? (
    <View style={screen}>
      <Playback url={playing} onFailure={giveUp} />
    </View>
  ) : (
    <Tappable label="Play video" onPress={() => setPlaying(url)} style={screen}>
      {posterUrl && <Photo small url={posterUrl} />}
      <IconDisc name="play" tint="neutral" size={56} />
    </Tappable>
  );
}
