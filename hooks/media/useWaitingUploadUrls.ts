// The media URLs of the files that saved records refer to and the server does not have yet.

import { useShallow } from 'zustand/react/shallow';

import { useMediaSnapshot } from '@/hooks/media/useMediaSnapshot';

export function useWaitingUploadUrls(): string[] {
    return useMediaSnapshot(useShallow((media) => media.listWaitingUploads().map(({ mediaUrl }) => mediaUrl)));
}
