// Downloads a patient's assigned videos and PDFs ahead of a visit. It renders nothing when there are none.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useOfflineMedia } from '@/hooks/media/useOfflineMedia';

function OfflineMedia({ patientId }: { patientId: string }): ReactNode {
    const { t } = useTranslation(['media', 'common']);
    const { fileCount, storedCount, onlineOnlyCount, isSaving, failureReason, ...offlineMedia } =
        useOfflineMedia(patientId);
    const countText = t('offline.storedCount', { storedCount, count: fileCount });

    if (fileCount + onlineOnlyCount === 0) {
        return null;
    }
    return (
        <View className="gap-2">
            {fileCount > 0 && storedCount === fileCount && (
                <Badge tone="success" icon={CircleCheck} label={t('offline.saved')} />
            )}
            {storedCount < fileCount && (
                <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
                    {isSaving ? (
                        <Button
                            label={t('common:actions.cancel')}
                            variant="outline"
                            size="sm"
                            onPress={offlineMedia.cancelSaving}
                        />
                    ) : (
                        <Button
                            label={t('offline.save')}
                            icon={Download}
                            variant="secondary"
                            size="sm"
                            onPress={offlineMedia.saveFiles}
                        />
                    )}
                    <View className="min-w-36 flex-1 gap-1.5">
                        <AppText variant="small" tone="muted">
                            {countText}
                        </AppText>
                        {isSaving && <ProgressBar label={countText} value={offlineMedia.progressPct} max={100} />}
                    </View>
                </View>
            )}
            {failureReason && <FieldError message={t(`offline.failures.${failureReason}`)} />}
            {onlineOnlyCount > 0 && (
                <AppText variant="small" tone="muted">
                    {t('offline.onlineOnly', { count: onlineOnlyCount })}
                </AppText>
            )}
        </View>
    );
}

export function SaveForOfflineButton({ patientId }: { patientId: string }): ReactNode {
    return <OfflineMedia key={patientId} patientId={patientId} />;
}
