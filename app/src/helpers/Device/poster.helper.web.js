export async function posterOf(videoUri) {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, src: videoUri });
  // Some browsers decode nothing until a video plays.
  await video.play();
  video.pause();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d').drawImage(video, 0, 0);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg'));
}
