// Draws every icon and the launch screen from src/assets/mark.json. Run it from the project's root.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { runnerImport } from 'vite';

const { COLORS } = (await runnerImport('./src/theme/colors.js')).module;
const { bubble, cross, smile } = JSON.parse(await readFile('src/assets/mark.json'));

const RES = 'android/app/src/main/res';
const PLAY_IMAGES = 'fastlane/metadata/android/fr-FR/images';
const LAUNCHER_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IN_COLOUR = [
  [bubble, COLORS.inverse],
  [cross, COLORS.sun],
  [smile, COLORS.deep],
];
const CUT_OUT = [[bubble + cross + smile, COLORS.inverse]];

async function save(path, content) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await content);
}

const svg = ({ height, width = height, corner = 0 }) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" rx="${corner}%" fill="${COLORS.deep}" />
    <svg viewBox="0 0 96 96">${IN_COLOUR.map(([path, colour]) => `<path d="${path}" fill="${colour}" />`).join('')}</svg>
  </svg>`);

const png = shape => sharp(svg(shape)).png();

function vector(paths, { dp, viewport }) {
  const offset = (viewport - 96) / 2;
  const lines = paths.map(
    ([path, colour]) =>
      `    <path android:fillColor="${colour}" android:fillType="evenOdd" android:pathData="${path}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
  <group android:translateX="${offset}" android:translateY="${offset}">
${lines.join('\n')}
  </group>
</vector>
`;
}

// A launcher shows the middle two thirds of an adaptive icon.
await save(
  `${RES}/drawable/ic_launcher_foreground.xml`,
  vector(IN_COLOUR, { dp: 108, viewport: 144 }),
);
await save(
  `${RES}/drawable/ic_launcher_monochrome.xml`,
  vector(CUT_OUT, { dp: 108, viewport: 144 }),
);
await save(`${RES}/drawable/ic_notification.xml`, vector(CUT_OUT, { dp: 24, viewport: 66 }));
for (const [density, height] of Object.entries(LAUNCHER_SIZES)) {
  await save(`${RES}/mipmap-${density}/ic_launcher.png`, png({ height, corner: 28 }).toBuffer());
  await save(
    `${RES}/mipmap-${density}/ic_launcher_round.png`,
    png({ height, corner: 50 }).toBuffer(),
  );
}
await save(`${PLAY_IMAGES}/icon.png`, png({ height: 512 }).toBuffer());
await save(
  `${PLAY_IMAGES}/featureGraphic.png`,
  png({ width: 1024, height: 500 }).removeAlpha().toBuffer(),
);
await save(
  'ios/Nogoya/Images.xcassets/AppIcon.appiconset/icon.png',
  png({ height: 1024 }).removeAlpha().toBuffer(),
);

const scratch = await mkdtemp(join(tmpdir(), 'nogoya-'));
await save(join(scratch, 'logo.svg'), svg({ height: 1024, corner: 28 }));
const options = [
  '--platforms=android,ios',
  `--background=${COLORS.page}`,
  '--logo-width=104',
  `--assets-output=${scratch}`,
];
execFileSync(
  'npx',
  ['react-native-bootsplash', 'generate', join(scratch, 'logo.svg'), ...options],
  { stdio: 'inherit' },
);
