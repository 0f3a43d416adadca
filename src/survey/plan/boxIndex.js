import Flatbush from 'flatbush';

const BOXES_PER_TREE = 1024;

/**
 * A spatial index that only grows. Boxes are numbered as they arrive and packed into a tree for
 * each thousand, so adding one never rebuilds the rest and a large load can go in slices.
 */
export const createBoxIndex = () => {
  const trees = [];
  let loose = [];

  const pack = () => {
    const tree = new Flatbush(BOXES_PER_TREE);
    for (let i = 0; i < loose.length; i += 4) {
      tree.add(loose[i], loose[i + 1], loose[i + 2], loose[i + 3]);
    }
    tree.finish();
    trees.push(tree);
    loose = [];
  };

  const add = (minE, minN, maxE, maxN) => {
    if (loose.push(minE, minN, maxE, maxN) === BOXES_PER_TREE * 4) pack();
  };

  /** The numbers of the boxes that touch `bounds`. */
  const search = ({minE, minN, maxE, maxN}) => {
    const found = [];
    let count = 0;
    trees.forEach((tree, order) => {
      const hits = tree.search(minE, minN, maxE, maxN);
      for (let i = 0; i < hits.length; i += 1) found[count++] = order * BOXES_PER_TREE + hits[i];
    });
    for (let i = 0; i < loose.length; i += 4) {
      const apart =
        loose[i] > maxE || loose[i + 1] > maxN || loose[i + 2] < minE || loose[i + 3] < minN;
      if (!apart) found[count++] = trees.length * BOXES_PER_TREE + i / 4;
    }
    return found;
  };

  return {add, search};
};
