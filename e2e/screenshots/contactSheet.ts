import path from 'node:path';

import sharp, {type OverlayOptions} from 'sharp';

const COLUMN_COUNT = 5;
const CELL_WIDTH = 390;
const CELL_HEIGHT = 844;
const LABEL_HEIGHT = 40;
const GAP = 16;

async function drawCell(
  imagePath: string,
  index: number,
): Promise<OverlayOptions[]> {
  const left = GAP + (index % COLUMN_COUNT) * (CELL_WIDTH + GAP);
  const top = Math.floor(index / COLUMN_COUNT) * (LABEL_HEIGHT + CELL_HEIGHT);
  const label = `<svg width="${CELL_WIDTH}" height="${LABEL_HEIGHT}">
    <text y="30" font-family="sans-serif" font-size="18" fill="white"><![CDATA[${path.basename(imagePath, '.png')}]]></text>
  </svg>`;
  const image = await sharp(imagePath)
    .resize(CELL_WIDTH, CELL_HEIGHT, {fit: 'inside'})
    .toBuffer();
  return [
    {input: Buffer.from(label), left, top},
    {input: image, left, top: top + LABEL_HEIGHT},
  ];
}

/** Writes the images in a grid, each labelled with its file name. */
export async function writeContactSheet(
  imagePaths: readonly string[],
  outputPath: string,
): Promise<void> {
  const columnCount = Math.min(imagePaths.length, COLUMN_COUNT);
  const rowCount = Math.ceil(imagePaths.length / COLUMN_COUNT);
  const cells = await Promise.all(imagePaths.map(drawCell));
  await sharp({
    create: {
      width: GAP + columnCount * (CELL_WIDTH + GAP),
      height: GAP + rowCount * (LABEL_HEIGHT + CELL_HEIGHT),
      channels: 3,
      background: '#4A4A52',
    },
  })
    .composite(cells.flat())
    .toFile(outputPath);
}
