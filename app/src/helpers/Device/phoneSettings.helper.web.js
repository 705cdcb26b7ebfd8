import { showToast } from '../Common/toast.helper';

// A page cannot open the browser's settings, so say where they are.
export const openSettings = () => showToast('Change this in your browser’s site settings, beside the address.');
