// Which media files a device keeps and uploads.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectReferencedMediaUrls } from '@/domain/media/references';

const MEDIA_URL = '/media/00000000-0000-4000-8000-000000000001';
const DELETED_RESOURCE = { id: 'resource-id', deleted: true, mediaUrl: MEDIA_URL, translations: {} };
const CONFLICT = { table: 'resources', recordId: DELETED_RESOURCE.id, deleted: false, fields: { deleted: false } };

test('a deleted resource refers to its file while a conflict can restore it', () => {
    assert.deepEqual([...selectReferencedMediaUrls([DELETED_RESOURCE], [CONFLICT])], [MEDIA_URL]);
});

test('a deleted resource refers to no file once its conflict is settled', () => {
    assert.deepEqual([...selectReferencedMediaUrls([DELETED_RESOURCE], [{ ...CONFLICT, deleted: true }])], []);
});
