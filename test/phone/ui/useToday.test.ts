// Home's due dates depend on the date turning over without a restart.

import { act, renderHook } from '@testing-library/react-native';

import { useToday } from '@/hooks/ui/useNow';

afterEach(() => jest.useRealTimers());

test('useToday turns over at local midnight', () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59, 30) });
    const { result } = renderHook(useToday);
    expect(result.current).toBe('2027-01-08');

    act(() => jest.advanceTimersByTime(30_000));
    expect(result.current).toBe('2027-01-09');
});
