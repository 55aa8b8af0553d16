// Caches a selector's result for each patient or disorder, so that a save recomputes only the one that it changed.

import type { IRecordReader } from '@/domain/records';

type TRootSelector<TArguments extends unknown[], TResult> = (
    rootId: string,
    records: IRecordReader,
    ...otherArguments: TArguments
) => TResult;

interface ICacheEntry<TResult> {
    dependencies: unknown[];
    result: TResult;
}

/**
 * `select` must read only records of `rootId`. It runs again when one of them changes, or when one of its other
 * arguments is not identical to that of the previous call.
 */
export function memoizeByRoot<TArguments extends unknown[], TResult>(
    select: TRootSelector<TArguments, TResult>,
): TRootSelector<TArguments, TResult> {
    const caches = new WeakMap<IRecordReader, Map<string, ICacheEntry<TResult>>>();

    return (rootId, records, ...otherArguments) => {
        let cache = caches.get(records);
        if (!cache) {
            cache = new Map();
            caches.set(records, cache);
        }
        const dependencies = [records.getRootVersion(rootId), otherArguments.length, ...otherArguments];
        const entry = cache.get(rootId);
        if (entry?.dependencies.every((dependency, index) => Object.is(dependency, dependencies[index]))) {
            return entry.result;
        }
        const result = select(rootId, records, ...otherArguments);
        cache.set(rootId, { dependencies, result });
        return result;
    };
}
