/**
 * The code of shot number `step` when crossing a road again and again. In a zigzag the surveyor
 * starts back from the side that they reached: A B C C B A A B C.
 */
export const cycleCodeAt = ({codes, zigzag}, step) => {
  const crossing = Math.floor(step / codes.length);
  const place = step % codes.length;
  return codes[zigzag && crossing % 2 === 1 ? codes.length - 1 - place : place];
};
