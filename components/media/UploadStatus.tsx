// The state of one file's upload, with Cancel or Retry. It renders nothing once the server has the file.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useMediaSnapshot } from '@/hooks/media/useMediaSnapshot';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useClinicianServices } from '@/hooks/useClinicianServices';

export function UploadStatus({ mediaUrl }: { mediaUrl: string }): ReactNode {
    const { t } = useTranslation('media');
    const { formatPercent } = useFormatters();
    const { media } = useClinicianServices();
    const upload = useMediaSnapshot(() => media.getUpload(mediaUrl));
    if (upload === null) {
        return null;
    }

    const { status, progressPct, errorCode } = upload;
    const canRetry = status === 'paused' || (status === 'refused' && errorCode !== 'unsupported_media_type');
    const statusText = t(`upload.statuses.${status}`, { percent: formatPercent(progressPct) });
    return (
        <View className="gap-2">
            {status === 'uploading' && <ProgressBar label={statusText} value={progressPct} max={100} />}
            <AppText variant="small" tone="muted">
                {statusText}
            </AppText>
            {errorCode && <FieldError message={t(`upload.errors.${errorCode}`)} />}
            {status === 'uploading' && (
                <Button
                    label={t('upload.cancel')}
                    variant="outline"
                    size="sm"
                    onPress={() => media.pauseUpload(mediaUrl)}
                    className="self-start"
                />
            )}
            {canRetry && (
                <Button
                    label={t('upload.retry')}
                    variant="outline"
                    size="sm"
                    onPress={() => media.retryUpload(mediaUrl)}
                    className="self-start"
                />
            )}
        </View>
    );
}
