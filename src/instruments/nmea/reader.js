import {buildEpoch, holdsFor, isWorseSolution, secondsBetween} from './epoch.js';
import {skyFrom} from './satellites.js';
import {createScanner} from './scanner.js';
import {decodeGga, decodeGst, decodePdop, decodeRmc, decodeZda} from './sentences.js';

const MAX_GSA = 16;
const MAX_GSV = 128;
const SKY_HOLD_S = 30;

/**
 * Turns a receiver's bytes into epochs, one per GGA time.
 *
 * NMEA marks no end to an epoch, so `onEpoch` gets each when the next begins or on `flush()`.
 * `latest()` does not wait for that, and is what a live display wants.
 */
export const createNmeaReader = ({onEpoch, now = Date.now}) => {
  let open = null;
  let delivered = true;
  let built = null;
  let lastSecond = null;
  let gst = null;
  let usage = null;
  let listingUsage = false;
  let date = null;
  // A ring of GSV sentences, decoded only when somebody looks at the sky.
  const gsvs = [];
  let gsvCount = 0;

  const latest = () => (built ??= open && buildEpoch(open, now));

  const flush = () => {
    if (delivered) return;
    delivered = true;
    onEpoch(latest());
  };

  const amend = (part, value) => {
    if (delivered) open = {...open};
    open[part] = value;
    built = null;
  };

  const takeGga = (sentence) => {
    const gga = decodeGga(sentence);
    if (gga.lat !== null) {
      if (gga.secondOfDay === lastSecond) return;
      lastSecond = gga.secondOfDay;
    }
    flush();
    // The precision of a fix says nothing about the float solution that follows it.
    const before = open?.gga.solution;
    const degraded = gga.solution !== before && isWorseSolution(gga.solution, before);
    if (degraded && gst?.secondOfDay !== gga.secondOfDay) gst = null;
    if (usage) usage.secondOfDay ??= lastSecond;
    open = {
      gga,
      gst: gst && holdsFor(gga, gst) ? gst : null,
      usage: usage && holdsFor(gga, usage) ? usage : null,
      date,
    };
    listingUsage = false;
    delivered = false;
    built = null;
  };

  const takeGst = (sentence) => {
    gst = decodeGst(sentence);
    if (open && holdsFor(open.gga, gst)) amend('gst', gst);
  };

  /** One GSA comes per system, with no time. Those between two GGAs make one set. */
  const takeGsa = (sentence) => {
    if (!listingUsage) {
      listingUsage = true;
      usage = {secondOfDay: lastSecond, sentences: [], pdop: null};
      if (open && open.gga.lat !== null) amend('usage', usage);
    }
    if (usage.sentences.length < MAX_GSA) usage.sentences.push(sentence);
    usage.pdop ??= decodePdop(sentence);
    built = null;
  };

  const takeGsv = (sentence) => {
    gsvs[gsvCount % MAX_GSV] = {sentence, second: lastSecond};
    gsvCount += 1;
  };

  const takeDate = (decode) => (sentence) => {
    date = decode(sentence) ?? date;
    if (open && !open.date) amend('date', date);
  };

  const sky = () => {
    const oldest = gsvCount % MAX_GSV;
    const isRecent = ({second}) => Math.abs(secondsBetween(second, lastSecond)) <= SKY_HOLD_S;
    const recent = [...gsvs.slice(oldest), ...gsvs.slice(0, oldest)].filter(isRecent);
    const sentences = recent.map(({sentence}) => sentence);
    return skyFrom(sentences, usage?.sentences ?? []);
  };

  const {push} = createScanner({
    GGA: takeGga,
    GST: takeGst,
    GSA: takeGsa,
    GSV: takeGsv,
    RMC: takeDate(decodeRmc),
    ZDA: takeDate(decodeZda),
  });

  return {push, flush, latest, sky};
};
