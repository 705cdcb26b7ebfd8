import { useFocusEffect } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Dimensions, View } from 'react-native';
import { mediaUri } from '../../../helpers/Common/mediaUrl.helper';
import { showToast } from '../../../helpers/Common/toast.helper';
import styles from '../../../styles/Common/pictures.styles';
import { IconDisc, Tappable } from '../index';
import Photo from './Photo';

const WIDESCREEN = 16 / 9;
const LOOK_EVERY_MS = 400;
// A header or a bar covers at least this much of each end of the window.
const BAR_HEIGHT = 56;

/** Asks the video's own frame where it is, since a clip can be in a list, a list's header or a plain page. */
function usePauseOutOfSight(player, frame, isFullScreen) {
  useEffect(() => {
    if (isFullScreen) return;
    let isWatching = true;
    function pauseIfHidden(_left, top, _width, height) {
      const isHidden = top + height < BAR_HEIGHT || top > Dimensions.get('window').height - BAR_HEIGHT;
      if (isWatching && isHidden) player.pause();
    }
    const timer = setInterval(() => frame.current?.measureInWindow(pauseIfHidden), LOOK_EVERY_MS);
    return () => {
      isWatching = false;
      clearInterval(timer);
    };
  }, [player, frame, isFullScreen]);
}

function Playback({ url, style, onFailure }) {
  const player = useVideoPlayer(mediaUri(url));
  const frame = useRef(null);
  const [isFullScreen, setFullScreen] = useState(false);
  usePauseOutOfSight(player, frame, isFullScreen);
  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFailure());
  return (
    <View ref={frame} style={style}>
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        onFullscreenEnter={() => setFullScreen(true)}
        onFullscreenExit={() => setFullScreen(false)}
        style={styles.video}
      />
    </View>
  );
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
    <Playback url={playing} style={screen} onFailure={giveUp} />
  ) : (
    <Tappable label="Play video" onPress={() => setPlaying(url)} style={screen}>
      {posterUrl && <Photo small url={posterUrl} />}
      <IconDisc name="play" tint="neutral" size={56} />
    </Tappable>
  );
}
