import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/** Draws a view to a PNG and opens the share sheet. Android can only draw a view that has `collapsable={false}`. */
export async function shareViewAsImage(viewRef, name) {
  const uri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name });
}
