export type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs the jobs that it is given one at a time, in order, whether or not they fail. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
