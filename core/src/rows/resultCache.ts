type ResultCache<Result> = (
  owner: object,
  inputs: readonly unknown[],
  computeResult: () => Result,
) => Result;

/** Keeps one result per immutable `owner`, such as a row or an index list, until an input changes. */
export function createResultCache<Result>(): ResultCache<Result> {
  const entries = new WeakMap<object, { inputs: readonly unknown[]; result: Result }>();
  return (owner, inputs, computeResult) => {
    let entry = entries.get(owner);
    if (!entry?.inputs.every((input, index) => input === inputs[index])) {
      entries.set(owner, (entry = { inputs, result: computeResult() }));
    }
    return entry.result;
  };
}
