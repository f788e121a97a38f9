export const MAX_DAY_PHOTOS = 2000;

/** Longer than a pause within one pass, and shorter than the time between two aircraft on a runway. */
const BURST_GAP_MS = 20_000;

export interface Frame {
  /** By the camera's clock, in milliseconds. */
  at: number;
}

export interface Burst<Item extends Frame = Frame> extends Frame {
  frames: Item[];
}

/** In order of capture. A burst's time is that of its middle frame. */
export function groupBursts<Item extends Frame>(frames: Item[]): Burst<Item>[] {
  const groups: Item[][] = [];
  for (const frame of [...frames].sort((a, b) => a.at - b.at)) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && frame.at - previous.at <= BURST_GAP_MS) group.push(frame);
    else groups.push([frame]);
  }
  return groups.map((group) => ({ frames: group, at: median(group.map(({ at }) => at)) }));
}

export const median = (values: number[]) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
