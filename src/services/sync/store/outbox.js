import {batches} from '../../../survey/sync/batches.js';
import {acknowledged, newerOf, nextToSend} from '../../../survey/sync/edits.js';
import {weightOf} from '../../../survey/sync/shape.js';
import {reconciled} from '../../../survey/sync/verdict.js';
import {createStamper, rowsOfVerdict} from './changes.js';
import {standingOf} from './indexes.js';
import {append, dropFirst, readList} from './pagedList.js';

// Within a request's 10 MiB, even at three bytes a character.
const MAX_WEIGHT = 2_000_000;

const isUnsent = (row) => row !== null && standingOf(row) === 'unsent';

/** The first entries of an outbox as `keys`, and the `rows` among them that have work to send. */
export const readOutbox = async (ledger, outbox, count) => {
  const keys = await readList(ledger, outbox, count);
  const entries = (await ledger.read(keys)).map((row, i) => [keys[i], row]);
  const weigh = ([, row]) => (isUnsent(row) ? weightOf(nextToSend(row)) : 0);
  const [taken = []] = batches(entries, {count, weight: MAX_WEIGHT, weigh});
  return {
    outbox,
    keys: taken.map(([key]) => key),
    rows: [...new Map(taken).values()].filter(isUnsent),
  };
};

const verdictOn = (row, {landed, server: read, reason} = {}) => {
  if (landed) return {row: acknowledged(row)};
  const server = newerOf(row.server, read);
  if (server) return reconciled({...row, server});
  return {row: reason ? {...row, hold: {reason}} : row};
};

/**
 * Applies `outcomes` to the rows as they are now, which may have gained edits since they were
 * read, and takes the entries off the outbox. A row with more to send goes to its end.
 */
export const settleOutbox = (services, {outbox, keys}, outcomes) =>
  services.ledger.transact(async (tx) => {
    const stamp = createStamper(services);
    await tx.load([outbox, ...keys]);
    const unsentKeys = () => [...new Set(keys)].filter((key) => isUnsent(tx.get(key)));
    await tx.putRows(
      unsentKeys().flatMap((key) =>
        rowsOfVerdict(verdictOn(tx.get(key), outcomes.get(key)), stamp),
      ),
    );
    dropFirst(tx, outbox, keys.length);
    unsentKeys().forEach((key) => append(tx, outbox, key));
  });
