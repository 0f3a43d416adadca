import {writeArchive} from '../../formats/archive/writeArchive.js';
import {EXPORT_FORMATS} from '../../formats/export/index.js';
import {isCheck} from '../../survey/observations.js';
import {Problem} from '../../survey/problem.js';
import {withCurrentStation} from '../../survey/roads/sections.js';
import {mapping, runInSlices} from '../../survey/slices.js';

/** Makes files from what is on the device, so it needs neither a network nor a membership. */
export const createExportService = (services) => {
  const {store} = services;

  const writeEverything = async ({job, frame, points}, task) => {
    const [frames, setups, sentences] = await Promise.all(
      ['frames', 'setups', 'rawObservations'].map((collection) => store.list(collection, job.id)),
    );
    const pointIds = new Set(points.map(({id}) => id));
    const rawObservations = sentences.filter(({pointId}) => !pointId || pointIds.has(pointId));
    const records = {frames, setups, points, rawObservations};
    const file = await runInSlices(writeArchive({job, frame, records, now: Date.now()}), task);
    return {...file, count: points.length};
  };

  const withStations = async ({job, frame}, points, task) => {
    if (!points.some(({section}) => section)) return points;
    const alignments = await store.list('alignments', job.id);
    const alignmentOf = ({section}) => alignments.find(({id}) => id === section?.alignmentId);
    const restation = (point) => withCurrentStation(frame, alignmentOf(point), point);
    return runInSlices(mapping(points, restation), task);
  };

  const writePoints = async (loaded, {write, needs}, options, task) => {
    const surveyed = loaded.points.filter((point) => !isCheck(point));
    const placed = needs ? surveyed.filter((point) => point[needs] != null) : surveyed;
    if (surveyed.length === 0) throw new Problem('exporting.noPoints');
    if (placed.length === 0) throw new Problem(`exporting.nonePlaced.${needs}`);
    const onRoad = options.columns?.some((column) => column === 'station' || column === 'offset');
    const points = onRoad ? await withStations(loaded, placed, task) : placed;
    const codes = await services.codes.load(loaded.job.projectId);
    const work = write(points, {...options, codes, title: loaded.job.name, now: Date.now()});
    const file = await runInSlices(work, task);
    return {...file, count: points.length, leftOut: surveyed.length - points.length};
  };

  /**
   * Resolves to `{name, bytes, mimeType}`, with the `count` of points in it, how many were
   * `leftOut` for want of coordinates, and those `renamed` to suit an instrument.
   */
  const build = async (jobId, formatId, options = {}, task = {}) => {
    const {extension, mimeType, ...format} = EXPORT_FORMATS[formatId];
    const loaded = await services.points.load(jobId);
    const file = await (format.write
      ? writePoints(loaded, format, options, task)
      : writeEverything(loaded, task));
    return {name: `${loaded.job.name}.${extension}`, mimeType, leftOut: 0, renamed: [], ...file};
  };

  return {build};
};
