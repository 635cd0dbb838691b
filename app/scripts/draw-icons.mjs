// Draws the app's icons into assets/: a cup whose steam is a rising bar chart.
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

const PURPLE = '#340E5C';

function mark(scale, steam = '#B99AFF') {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -500)">
    <g fill="${steam}">
      <rect x="352" y="330" width="64" height="100" rx="32"/>
      <rect x="452" y="270" width="64" height="160" rx="32"/>
      <rect x="552" y="200" width="64" height="230" rx="32"/>
    </g>
    <path fill="#FFF" d="M304 470h360a24 24 0 0 1 24 24v66a170 170 0 0 1-170 170h-68a170 170 0 0 1-170-170v-66a24 24 0 0 1 24-24z"/>
    <path fill="none" stroke="#FFF" stroke-width="40" d="M670 522h40a58 58 0 0 1 0 116h-66"/>
    <rect fill="#FFF" x="290" y="760" width="388" height="40" rx="20"/>
  </g>`;
}

const ground = radius =>
  `<rect width="1024" height="1024" rx="${radius}" fill="${PURPLE}"/>`;

const pictures = {
  icon: [1024, ground(0) + mark(1.1)],
  favicon: [96, ground(220) + mark(1.3)],
  'adaptive-icon': [1024, mark(0.78)],
  splash: [1024, mark(1.2)],
  'notification-icon': [96, mark(1.5, '#FFF')],
};

for (const [name, [side, drawing]] of Object.entries(pictures)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="${side}" height="${side}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png()
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
