import Photo from '../../Common/Media/Photo';

/** Kept on disk once shown, even as a thumbnail, so that the guide has it with no signal. */
export default function GuideImage(props) {
  return <Photo cachePolicy="disk" {...props} />;
}
