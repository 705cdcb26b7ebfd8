import DirectoryMap from './DirectoryMap';
import PinMap from './PinMap';

export default { directory: DirectoryMap, pin: PinMap };
