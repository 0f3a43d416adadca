/** Returns `inTurn(work)`, which runs `work` once all that was handed in before it has ended or failed. */
export const createQueue = () => {
  let earlier = Promise.resolve();
  return (work) => {
    const outcome = earlier.then(work);
    earlier = Promise.allSettled([outcome]).then(() => {});
    return outcome;
  };
};
