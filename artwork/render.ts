/** Renders the SVG sources in this directory to the committed PNG and MP4 files. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';

interface Scene {
  source: string;
  /** The period of the scene's animation. One period is captured, then repeated. */
  loopSeconds: number;
  captions: { durationSeconds: number; text: string }[];
}

const ASSETS_DIRECTORY = path.join(__dirname, '../frontend/assets');
const STARTER_DIRECTORY = path.join(__dirname, '../backend/internal/guidance/starter');
const FRAME_RATE = 15;
const FADE_SECONDS = 0.6;

/** A palette has 1-bit alpha, so edge pixels are first blended with the card's white. */
const PALETTE_FILTER = [
  'format=rgba,split=3[ground][color][mask]',
  '[ground]lutrgb=r=255:g=255:b=255:a=255[white]',
  '[white][color]overlay=format=rgb[blended]',
  '[mask]alphaextract[alpha]',
  '[blended][alpha]alphamerge,split[sample][image]',
  '[sample]palettegen=max_colors=128[palette]',
  '[image][palette]paletteuse=dither=none:alpha_threshold=1',
].join(';');

function runFfmpeg(options: string[], input?: Buffer): void {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...options], { input });
}

function writePalettePng(image: Buffer, outputPath: string): void {
  runFfmpeg(['-i', '-', '-filter_complex', PALETTE_FILTER, outputPath], image);
}

/** Loads `sourcePath` with its animations paused, and fits the viewport to it. */
async function loadSvg(page: Page, sourcePath: string): Promise<void> {
  await page.setContent(`<body style="margin:0">${readFileSync(sourcePath, 'utf8')}</body>`);
  const size = await page.locator('svg').evaluate((svg: SVGSVGElement) => {
    svg.pauseAnimations();
    return { width: svg.width.baseVal.value, height: svg.height.baseVal.value };
  });
  await page.setViewportSize(size);
}

async function* captureStills(page: Page, directoryName: string) {
  const directory = path.join(__dirname, directoryName);
  for (const fileName of readdirSync(directory)) {
    await loadSvg(page, path.join(directory, fileName));
    const image = await page.screenshot({ omitBackground: true });
    yield { outputName: `${path.parse(fileName).name}.png`, image };
  }
}

async function renderBrand(page: Page): Promise<void> {
  for await (const { outputName, image } of captureStills(page, 'brand')) {
    // The App Store refuses an icon that has an alpha channel.
    const pixelFormat = outputName === 'icon.png' ? 'rgb24' : 'rgba';
    const outputPath = path.join(ASSETS_DIRECTORY, outputName);
    runFfmpeg(['-i', '-', '-pix_fmt', pixelFormat, outputPath], image);
  }
}

async function renderIllustrations(page: Page): Promise<void> {
  for await (const { outputName, image } of captureStills(page, 'illustrations')) {
    writePalettePng(image, path.join(STARTER_DIRECTORY, 'images', outputName));
  }
}

async function captureLoop(page: Page, loopSeconds: number): Promise<Buffer> {
  const frames: Buffer[] = [];
  for (let index = 0; index < loopSeconds * FRAME_RATE; index++) {
    await page.evaluate(
      (seconds) => document.querySelector('svg')?.setCurrentTime(seconds),
      index / FRAME_RATE,
    );
    frames.push(await page.screenshot({ type: 'jpeg', quality: 95 }));
  }
  return Buffer.concat(frames);
}

function sumDurations(captions: Scene['captions']): number {
  return captions.reduce((total, caption) => total + caption.durationSeconds, 0);
}

function buildMetadata(scenes: Scene[]) {
  const captions = scenes.flatMap((scene) => scene.captions);
  return {
    durationSeconds: sumDurations(captions),
    captions: captions.map(({ text }, index) => ({
      startSeconds: sumDurations(captions.slice(0, index)),
      endSeconds: sumDurations(captions.slice(0, index + 1)),
      text,
    })),
  };
}

/** Repeats each input for its scene's duration and cross-fades it into the next. */
function buildVideoFilter(scenes: Scene[]): string {
  const loops = scenes.map(
    (scene, index) =>
      `[${index}]loop=-1:${scene.loopSeconds * FRAME_RATE},fps=${FRAME_RATE},` +
      `trim=duration=${sumDurations(scene.captions) + FADE_SECONDS}[scene${index}]`,
  );
  const fades = scenes.slice(1).map((_, index) => {
    const offset = buildMetadata(scenes.slice(0, index + 1)).durationSeconds;
    const fade = `xfade=duration=${FADE_SECONDS}:offset=${offset}`;
    return `[joined${index}][scene${index + 1}]${fade}[joined${index + 1}]`;
  });
  const output = `[joined${fades.length}]scale=out_range=tv,format=yuv420p`;
  return [...loops, '[scene0]null[joined0]', ...fades, output].join(';');
}

async function renderVideo(page: Page, name: string, frameDirectory: string): Promise<void> {
  const directory = path.join(__dirname, 'videos', name);
  const outputStem = path.join(STARTER_DIRECTORY, 'videos', name);
  const storyboard = readFileSync(path.join(directory, 'storyboard.json'), 'utf8');
  const scenes = JSON.parse(storyboard) as Scene[];
  const inputs: string[] = [];
  for (const [index, scene] of scenes.entries()) {
    await loadSvg(page, path.join(directory, scene.source));
    if (index === 0) writePalettePng(await page.screenshot(), `${outputStem}.png`);
    const framesPath = path.join(frameDirectory, `${index}.mjpeg`);
    writeFileSync(framesPath, await captureLoop(page, scene.loopSeconds));
    inputs.push('-framerate', String(FRAME_RATE), '-i', framesPath);
  }
  const metadata = buildMetadata(scenes);
  runFfmpeg([
    ...inputs,
    ...['-filter_complex', buildVideoFilter(scenes), '-t', String(metadata.durationSeconds)],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-g', String(FRAME_RATE * 2)],
    ...['-movflags', '+faststart', `${outputStem}.mp4`],
  ]);
  writeFileSync(`${outputStem}.json`, `${JSON.stringify(metadata, null, 2)}\n`);
}

async function renderVideos(page: Page): Promise<void> {
  const frameDirectory = mkdtempSync(path.join(tmpdir(), 'calendula-frames-'));
  try {
    for (const name of readdirSync(path.join(__dirname, 'videos'))) {
      await renderVideo(page, name, frameDirectory);
    }
  } finally {
    rmSync(frameDirectory, { recursive: true });
  }
}

const RENDERERS = new Map([
  ['brand', renderBrand],
  ['illustrations', renderIllustrations],
  ['videos', renderVideos],
]);

async function renderTargets(targets: string[]): Promise<void> {
  if (targets.length === 0 || !targets.every((target) => RENDERERS.has(target))) {
    throw new Error(`Expected one or more targets from: ${[...RENDERERS.keys()].join(', ')}`);
  }
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
    args: ['--disable-gpu'],
  });
  try {
    const page = await browser.newPage();
    for (const target of targets) await RENDERERS.get(target)?.(page);
  } finally {
    await browser.close();
  }
}

renderTargets(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
