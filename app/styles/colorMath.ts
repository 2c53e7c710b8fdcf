function parseChannels(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

/** Returns `foreground` at `opacity` over `background`. All three colours are `#RRGGBB`. */
export function mixColors(
  foreground: string,
  background: string,
  opacity: number,
): string {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + backgroundChannels[index] * (1 - opacity)),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

function getRelativeLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color).map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(
  firstColor: string,
  secondColor: string,
): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white, whichever contrasts more with `background`. The ratio is always above 4.5. */
export function getReadableColor(background: string): string {
  return getContrastRatio('#000000', background) >=
    getContrastRatio('#FFFFFF', background)
    ? '#000000'
    : '#FFFFFF';
}
