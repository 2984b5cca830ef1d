/** Draws the widget picker's previews in Chromium, after res/layout/widget_*.xml. */
require('@babel/register');
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('../../e2e/support/findChromium');
const { CATEGORY_ICONS } = require('../../src/constants/categoryIcons');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main/res/drawable-nodpi');

const SAMPLE_ROWS = [
  ['cloud-sun', 'Wake up', 'Tue 7:30 AM'],
  ['moon', 'Power nap', 'Tue 1:00 PM'],
  ['pills', 'Vitamin D', 'Tue 9:00 PM'],
  ['cloud-sun', 'Wake up', 'Wed 7:30 AM'],
  ['briefcase', 'Payroll', 'Fri 9:15 AM'],
  ['house', 'Bins out', 'Sun 7:00 PM'],
];

const createFontFace = (name, weight) => {
  const file = path.join(ROOT_DIRECTORY, `assets/fonts/RedditSans-${name}.ttf`);
  const url = `data:font/ttf;base64,${fs.readFileSync(file, 'base64')}`;
  return `@font-face { font-family: Preview; font-weight: ${weight}; src: url(${url}); }`;
};

const STYLE = `
  ${createFontFace('Regular', 400)}
  ${createFontFace('Medium', 700)}
  * { box-sizing: border-box; }
  body { margin: 0; color: white; font: 13px/16px Preview; }
  svg { width: 16px; height: 14px; flex: none; fill: white; overflow: visible; }
  .widget { display: flex; gap: 10px; padding: 14px; border-radius: 24px;
    background: linear-gradient(to bottom right, #27356B, #7A4A86 55%, #B9533F); }
  .column { display: flex; flex-direction: column; }
  .row { display: flex; align-items: center; gap: 8px; }
  .fill { flex: 1; }
  .time { font-size: 42px; line-height: 50px; white-space: nowrap; }
  .time small { font-size: 36%; line-height: 0; }
  .panel { padding: 4px 10px; border-radius: 16px; background: #14102833; }`;

const createIcon = key => {
  const [width, height, , , pathData] = CATEGORY_ICONS[key].icon;
  return `<svg viewBox="0 0 ${width} ${height}"><path d="${pathData}"/></svg>`;
};

const createNextRing = weight => `
  <div class="column" style="flex: ${weight}; padding-left: 2px">
    <b class="row" style="font-size: 14px">${createIcon('person-running')}Morning run</b>
    <div class="fill"></div>
    Tomorrow<b class="time">6:45<small> AM</small></b><b>in 7:12:00</b>
  </div>`;

const createPanel = (weight, rows) =>
  `<div class="panel column" style="flex: ${weight}">${rows.join('')}</div>`;

const createMediumRow = ([icon, label, time]) =>
  `<div class="row fill">${createIcon(icon)}<div class="column"><b>${time}</b>${label}</div></div>`;

const createLargeRow = ([icon, label, time]) =>
  `<div class="row fill">${createIcon(icon)}<span class="fill">${label}</span><b>${time}</b></div>`;

const PREVIEWS = {
  small: ['width: 164px; height: 164px', createNextRing(1)],
  medium: [
    'width: 344px; height: 164px',
    createNextRing(9) + createPanel(11, SAMPLE_ROWS.slice(0, 3).map(createMediumRow)),
  ],
  large: [
    'width: 344px; height: 352px; flex-direction: column',
    createNextRing(2) + createPanel(3, SAMPLE_ROWS.map(createLargeRow)),
  ],
};

const generatePreviews = async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ deviceScaleFactor: 2 });
    for (const [size, [style, content]] of Object.entries(PREVIEWS)) {
      await page.setContent(`<style>${STYLE}</style><div class="widget" style="${style}">${content}</div>`);
      await page.locator('.widget').screenshot({
        path: path.join(OUTPUT_DIRECTORY, `widget_preview_${size}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
};

generatePreviews();
