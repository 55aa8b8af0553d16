// Toasts and confirmations that overlap in time.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createOverlayStore } from '@/stores/overlayStore';

test('a new toast replaces earlier toasts unless they offer Undo', () => {
    const store = createOverlayStore('host');
    store.getState().showToast({ message: 'Deleted', onUndo: () => undefined });
    store.getState().showToast({ message: 'Saved' });
    store.getState().showToast({ message: 'Copied' });

    assert.deepEqual(
        store.getState().toasts.map((toast) => toast.message),
        ['Deleted', 'Copied'],
    );
});

test('a confirmation replaced by another resolves to false', async () => {
    const { requestConfirmation, resolveConfirmation } = createOverlayStore('host').getState();
    const answers = ['First', 'Second'].map((title) => requestConfirmation({ title, confirmLabel: 'Yes' }));
    resolveConfirmation(true);

    assert.deepEqual(await Promise.all(answers), [false, true]);
});
