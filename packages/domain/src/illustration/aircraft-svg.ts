import { DRAWINGS } from './drawings.ts';
import { applyPaint, paintOf } from './paint.ts';
import { silhouetteOf } from './silhouette.ts';
import { drawSky, type Sky } from './sky.ts';

export interface Illustration {
  typeIcao?: string | null;
  airlineIcao?: string | null;
  /** The name of a special livery. */
  livery?: string | null;
  sky?: Sky;
  phase?: 'landing' | 'takeoff' | 'cruise';
  /** Places the clouds. */
  seed?: string;
  width?: number;
  height?: number;
}

const SCENE_WIDTH = 1080;
const PITCH_DEGREES = { landing: 3, takeoff: 9, cruise: 1 };
const GEAR = /<g id="gear">.*?<\/g><\/g>/;

/** An aircraft over a sky, as an SVG document. None of the given text ends up in it. */
export function aircraftSvg(illustration: Illustration) {
  const { typeIcao, airlineIcao, livery, sky = 'day', phase = 'landing', seed = '' } = illustration;
  const { width = 1200, height = 800 } = illustration;
  const sceneHeight = Math.round((SCENE_WIDTH * height) / width);
  const drawing = DRAWINGS[silhouetteOf(typeIcao)];
  const aircraft = applyPaint(
    phase === 'landing' ? drawing : drawing.replace(GEAR, ''),
    paintOf(airlineIcao, livery),
  );
  const placement = `translate(${SCENE_WIDTH / 2} ${sceneHeight / 2}) rotate(${PITCH_DEGREES[phase]}) translate(-500 -205)`;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${SCENE_WIDTH} ${sceneHeight}">` +
    `${drawSky(sky, SCENE_WIDTH, sceneHeight, seed)}<g transform="${placement}">${aircraft}</g></svg>`
  );
}
