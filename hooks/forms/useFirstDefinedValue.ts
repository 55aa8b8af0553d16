// Keeps the record that an editor opened with while newer versions of it sync.

import { useState } from 'react';

export function useFirstDefinedValue<TValue>(value: TValue | undefined): TValue | undefined {
    const [firstValue, setFirstValue] = useState(value);
    if (firstValue === undefined && value !== undefined) {
        setFirstValue(value);
    }
    return firstValue;
}
