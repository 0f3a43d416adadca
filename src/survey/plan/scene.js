import {unionOf} from './bounds.js';
import {toGround} from './camera.js';
import {createSketch} from './sketch.js';

// A scene is a list of sources, bottom first. A source is:
//   key, name or labelKey   what its switch is called
//   layers                  `[{key, name or labelKey, ink, visible}]`, each with a switch
//   revision                rises whenever it would draw differently
//   bounds()                what Fit should show of it
//   draw(sketch, isOn)      adds what shows in `sketch.view`; `isOn(layer)` reads the switches
//   pick(probe, isOn)       `[{rank, gapM, hit()}]` for what is near `{n, e, reachM}`

/** How far from a fingertip something can be picked, in screen points. */
const REACH = 24;

/**
 * A handicap, as a share of the reach. A survey point wins over a vertex beneath it, and either
 * wins over a line, unless the tap is clearly nearer to the line.
 */
export const RANK = {point: 0, vertex: 0.2, entity: 0.9};

/** `switches` holds the user's choices by key. Anything else is as its file left it. */
export const switchReader = (switches) => (item) => switches[item.key] ?? item.visible ?? true;

/** Returns a function that sketches a scene, drawing again only the sources that changed. */
export const createSketcher = (view, isOn) => {
  const drawn = new WeakMap();
  const sketchOf = (source) => {
    if (!drawn.has(source) || drawn.get(source).revision !== source.revision) {
      const sketch = createSketch(view);
      source.draw(sketch, isOn);
      drawn.set(source, {...sketch, key: source.key, revision: source.revision});
    }
    return drawn.get(source);
  };
  return (sources) => sources.filter(isOn).map(sketchOf);
};

export const sceneBounds = (sources, isOn) =>
  unionOf(sources.filter(isOn).map((source) => source.bounds()));

/** What a tap at `{x, y}` means, or null. */
export const pickAt = (sources, view, spot, isOn) => {
  const probe = {...toGround(view, spot), reachM: REACH / view.scale};
  const score = ({rank, gapM}) => rank + gapM / probe.reachM;
  const best = sources
    .filter(isOn)
    .flatMap((source) => source.pick?.(probe, isOn) ?? [])
    .filter(({gapM}) => gapM <= probe.reachM)
    .reduce((a, b) => (a && score(a) <= score(b) ? a : b), null);
  return best?.hit() ?? null;
};
