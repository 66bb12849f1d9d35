import DataLoader from 'dataloader';
import type { ServerContext } from '../context';

const LOADER_OPTIONS = { cache: false, maxBatchSize: 64, batchScheduleFn: setImmediate };

/**
 * Returns a function whose calls in one turn of the event loop share one call of `runBatch`. An idle
 * server thus adds no delay, and batches grow with the load.
 *
 * @param runBatch Returns one output per input, in the same order.
 */
export function createBatchedCall<Input, Output>(
  runBatch: (context: ServerContext, inputs: readonly Input[]) => Promise<Output[]>,
): (context: ServerContext, input: Input) => Promise<Output> {
  const loaders = new WeakMap<ServerContext, DataLoader<Input, Output>>();
  return (context, input) => {
    let loader = loaders.get(context);
    if (!loader) {
      loader = new DataLoader((inputs) => runBatch(context, inputs), LOADER_OPTIONS);
      loaders.set(context, loader);
    }
    return loader.load(input);
  };
}
