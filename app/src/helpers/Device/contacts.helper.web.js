import { shareText } from './shareText.helper';

export const pickContact = async () => ({ obstacle: 'browser' });

export const draftText = (_number, message) => shareText(message);
