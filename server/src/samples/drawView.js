const tree = (x, y, size, fill) => `<path d="M${x} ${y - 3 * size}l${size} ${3 * size}h${-2 * size}z" fill="${fill}"/>`;

/** A green seen from the fairway, as a data URL, so that a sample picture needs no place in the media store. */
export function drawView({ sky: [high, low], sun: [sunX, sunY], hills, grass, green, flagX, water }) {
  const trees = [40, 95, 140, 720, 775, 845].map((x, at) => tree(x, 372, 22 + 7 * (at % 3), hills[1]));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="0 0 900 600">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${high}"/><stop offset="1" stop-color="${low}"/></linearGradient>
    <path d="M0 0h900v380H0z" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="${sunY}" r="44" fill="#fff6dc"/>
    <path d="M0 330q150-90 320-25t300-20 280 20v90H0z" fill="${hills[0]}"/>${trees.join('')}
    <path d="M0 370q450-45 900 0v230H0z" fill="${grass}"/>
    <ellipse cx="450" cy="430" rx="260" ry="52" fill="${green}"/>
    <path d="M640 490q40-34 130-22t50 42-130 16-50-36z" fill="#eedfb4"/>
    ${water ? `<path d="M0 495q220-20 360 35t120 70H0z" fill="${water}"/>` : ''}
    <ellipse cx="${flagX}" cy="432" rx="9" ry="3" fill="#1d3a22"/>
    <path d="M${flagX} 432V280" stroke="#fff" stroke-width="4"/>
    <path d="M${flagX + 2} 280l58 19-58 19z" fill="#d8433b"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
