// The hooks through which screens read and save records, on the real store.

import { randomUUID } from 'node:crypto';

import { NavigationContext } from '@react-navigation/native';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useSyncState } from '@/hooks/records/useSyncState';
import { Listeners } from '@/services/records/listeners';
import { buildTestCreate } from '@/test/support/recordBuilders';
import { openMemoryDevice } from '@/test/unit/sync/memoryDevices';

let mockServices;
jest.mock('@/hooks/useServices', () => ({ useServices: () => mockServices }));
jest.mock('@/hooks/useClinicianServices', () => ({ useClinicianServices: () => mockServices }));

async function renderOnScreen(useHook) {
    const device = await openMemoryDevice();
    mockServices = { store: device.store, syncEngine: device.engine, clock: device.clock, createId: randomUUID };
    const queryClient = new QueryClient();
    const focusListeners = new Listeners();
    let isFocused = true;
    const navigation = {
        isFocused: () => isFocused,
        addListener: (_event, listener) => focusListeners.subscribe(listener),
    };

    function setFocused(value) {
        isFocused = value;
        if (value) {
            focusListeners.emit();
        }
    }

    const { result } = renderHook(useHook, {
        wrapper: ({ children }) => (
            <QueryClientProvider client={queryClient}>
                <NavigationContext value={navigation}>{children}</NavigationContext>
            </QueryClientProvider>
        ),
    });
    return { device, result, setFocused };
}

async function renderPatientCount() {
    const countPatients = jest.fn((records) => records.listRecords('patients').length);
    const screen = await renderOnScreen(() => ({
        count: useRecordQuery(['patientCount'], countPatients, { tables: ['patients'] }),
        addPatient: useRecordMutation(() => [buildTestCreate('patients')]).mutateAsync,
    }));
    return { ...screen, countPatients };
}

afterEach(() => onlineManager.setOnline(true));

test('offline, a query has its value on the first render and is current once a save resolves', async () => {
    onlineManager.setOnline(false);
    const { result } = await renderPatientCount();
    expect(result.current.count).toBe(0);

    await act(() => result.current.addPatient());

    expect(result.current.count).toBe(1);
});

test('a query does not run for a change outside its scope', async () => {
    const { device, countPatients } = await renderPatientCount();

    await act(() => device.createRecord('disorders'));

    expect(countPatients).toHaveBeenCalledTimes(1);
});

test('a query is idle while its screen is not focused, and catches up on focus', async () => {
    const { device, result, countPatients, setFocused } = await renderPatientCount();
    setFocused(false);

    await act(() => device.createRecord('patients'));
    expect(countPatients).toHaveBeenCalledTimes(1);

    act(() => setFocused(true));
    expect(result.current.count).toBe(1);
});

test("a patient's sync state goes from pending to synced", async () => {
    const id = randomUUID();
    const { device, result } = await renderOnScreen(() => useSyncState({ rootId: id }));

    await act(() => device.createRecord('patients', { id }));
    expect(result.current.state).toBe('pending');

    await act(() => device.sync());
    expect(result.current.state).toBe('synced');
});
