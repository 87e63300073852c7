import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const MARK = 'assets/icon/mark.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Truebow/Images.xcassets';

/** Black shapes on a canvas of 100 by 100. */
const GROUNDS = {
  none: '',
  square: '<rect width="100" height="100"/>',
  rounded: '<rect x="6" y="6" width="88" height="88" rx="16"/>',
  round: '<circle cx="50" cy="50" r="46"/>',
};

interface Picture {
  ground: keyof typeof GROUNDS;
  /** How much of the width the mark takes. */
  share: number;
}

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Android masks an adaptive icon to a circle of 66 dp, and a splash logo to one of 192.
const ANDROID_PICTURES = [
  ['mipmap', 'ic_launcher', 48, { ground: 'rounded', share: 0.72 }],
  ['mipmap', 'ic_launcher_round', 48, { ground: 'round', share: 0.74 }],
  ['mipmap', 'ic_launcher_mark', 108, { ground: 'none', share: 58 / 108 }],
  ['drawable', 'splash_mark', 288, { ground: 'none', share: 160 / 288 }],
] as const;

const IOS_ICONS = [
  { idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizes: [20, 29, 40, 76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', sizes: [1024], scales: [1] },
];
const IOS_SPLASH_POINTS = 160;

async function draw(file: string, pixels: number, { ground, share }: Picture) {
  const margin = Math.round((pixels * (1 - share)) / 2);
  const mark = await sharp(MARK)
    .resize(pixels - 2 * margin)
    .toBuffer();
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${GROUNDS[ground]}</svg>`;
  const picture = sharp(Buffer.from(canvas)).composite([{ input: mark }]);
  if (ground === 'square') {
    // The App Store refuses an icon that has an alpha channel.
    picture.removeAlpha();
  }
  mkdirSync(dirname(file), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(file);
}

function writeContents(folder: string, images: object[]) {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFileSync(
    `${folder}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function drawForAndroid() {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const [kind, name, dp, picture] of ANDROID_PICTURES) {
      const file = `${ANDROID_RESOURCES}/${kind}-${density}/${name}.png`;
      await draw(file, dp * scale, picture);
    }
  }
}

async function drawIosIcons() {
  const folder = `${IOS_ASSETS}/AppIcon.appiconset`;
  const images = [];
  for (const { idiom, sizes, scales } of IOS_ICONS) {
    for (const size of sizes) {
      for (const scale of scales) {
        const filename = `icon-${size * scale}.png`;
        await draw(`${folder}/${filename}`, size * scale, {
          ground: 'square',
          share: 0.8,
        });
        images.push({
          filename,
          idiom,
          scale: `${scale}x`,
          size: `${size}x${size}`,
        });
      }
    }
  }
  writeContents(folder, images);
}

async function drawIosSplash() {
  const folder = `${IOS_ASSETS}/SplashMark.imageset`;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`;
    await draw(`${folder}/${filename}`, IOS_SPLASH_POINTS * scale, {
      ground: 'none',
      share: 1,
    });
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeContents(folder, images);
}

Promise.all([drawForAndroid(), drawIosIcons(), drawIosSplash()]).then(() =>
  console.log(`Drew the icons and splash marks from ${MARK}.`),
);
