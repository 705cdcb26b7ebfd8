import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from '../Common/toast.helper';

function mapsAppUrl({ lat, lng, name }) {
  // A bracket in the name would end Android's label early.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.select({
    ios: `maps://?ll=${lat},${lng}&q=${label}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    web: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=15/${lat}/${lng}`,
  });
}

const opener = (url) => () => openURL(url).catch(() => showToast('No app on this device can open that.'));

/** What opens each way of reaching a course, or null where the course has none. */
export const courseLinks = ({ phone, email, website, ...place }) => ({
  call: phone ? opener(`tel:${phone.replace(/\(0\)|\s*(ext|x).*|[^\d+]/gi, '')}`) : null,
  map: place.lat == null ? null : opener(mapsAppUrl(place)),
  // The editor's text never chooses the scheme.
  website: website ? opener(/^https?:\/\//i.test(website) ? website : `https://${website}`) : null,
  email: email ? opener(`mailto:${encodeURIComponent(email).replace('%40', '@')}`) : null,
});
