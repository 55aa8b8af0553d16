// Builds the signed-in clinician's services. To add one, return it by name and list it in `lifecycles`.

import { removeSharedFiles } from '@/native/fileSharing';
import { createMediaFileStore } from '@/native/mediaFileStore';
import { requestPersistentStorage } from '@/native/persistentStorage';
import { removePickedFiles } from '@/native/pickedFile';
import { createChangeFeed as createSocketChangeFeed } from '@/services/api/changeFeed';
import { createMediaService, loadMediaIndex } from '@/services/media/mediaService';
import type { IClinicianServices } from '@/services/session/clinicianServices';
import { createQueryCacheStorage } from '@/services/session/queryCacheStorage';
import { createRecordServices } from '@/services/session/recordServices';
import type { IClinicianContext, IClinicianService } from '@/services/session/types';
import { clearRecentPatient } from '@/stores/recentPatientStore';

function removeTemporaryFiles(): void {
    removeSharedFiles();
    removePickedFiles();
}

/** Covers what lies outside the clinician's encrypted storage. */
const unencryptedDataCleanup: IClinicianService = {
    start: removeTemporaryFiles,
    stop: removeTemporaryFiles,
    removeLocalData: clearRecentPatient,
};

export async function createClinicianServices(
    context: IClinicianContext,
    createChangeFeed = createSocketChangeFeed,
): Promise<IClinicianServices> {
    // Not awaited, since a browser may ask the user first.
    void requestPersistentStorage();

    // An open record store goes on to read its bulk tier. Any later read would make Home wait behind that one.
    const files = createMediaFileStore(context);
    const mediaIndex = await loadMediaIndex({ context, files });
    const records = await createRecordServices(context, { createChangeFeed });
    const media = createMediaService({ context, records: records.store, files, index: mediaIndex });
    const queryCacheStorage = createQueryCacheStorage(context);

    return {
        clinicianId: context.clinicianId,
        store: records.store,
        syncEngine: records.syncEngine,
        media,
        queryCacheStorage,
        lifecycles: [records, media, queryCacheStorage, unencryptedDataCleanup],
    };
}
