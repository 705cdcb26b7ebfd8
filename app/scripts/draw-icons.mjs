import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const FLAG_IN_CUP = `
  <ellipse cx="480" cy="706" rx="150" ry="40" fill="#fff" opacity=".15"/>
  <path d="M476 276 716 384 476 492Z" fill="#4CACD5" stroke="#4CACD5" stroke-width="16" stroke-linejoin="round"/>
  <rect x="446" y="256" width="30" height="460" rx="15" fill="#fff"/>
  <circle cx="566" cy="676" r="38" fill="#fff"/>`;

const draw = (shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`));
const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

// The mark keeps to the middle, which is all that Android's icon masks promise to show.
await draw(FLAG_IN_CUP).toFile(asset('mark.png'));
await draw(`<g transform="translate(-205 -190) scale(1.4)">${FLAG_IN_CUP}</g>`)
  .flatten({ background: '#191E24' })
  .toFile(asset('icon.png'));
