import { readFileSync } from 'node:fs';
import { cached, fromApp, writeAsset, writeBuilt } from './buildFiles.js';

const { name, icon, android, web } = fromApp('./app.json').expo;

async function writeIcon(file, size) {
  const picture = readFileSync(fromApp.resolve(file));
  const resized = await cached([picture, `${size}${web.themeColor}`], async () => {
    const { default: sharp } = await import('sharp');
    return sharp(picture).resize(size).flatten({ background: web.themeColor }).png({ palette: true }).toBuffer();
  });
  return { src: writeAsset(`home-${size}.png`, resized), sizes: `${size}x${size}`, type: 'image/png' };
}

/** Writes what a browser needs to put the app on a home screen, and answers the page's links to it. */
export async function writeHomeScreenFiles() {
  const [small, large, masked] = await Promise.all([
    writeIcon(icon, 192),
    writeIcon(icon, 512),
    writeIcon(android.adaptiveIcon.foregroundImage, 512),
  ]);
  const manifest = {
    name,
    id: '/app/',
    start_url: '/app/',
    display: 'standalone',
    theme_color: web.themeColor,
    background_color: web.themeColor,
    icons: [small, large, { ...masked, purpose: 'maskable' }],
  };
  writeBuilt('manifest.webmanifest', JSON.stringify(manifest));
  return `<link rel="manifest" href="/app/manifest.webmanifest"><link rel="apple-touch-icon" href="${small.src}">`;
}
