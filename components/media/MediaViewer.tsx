// What the video and PDF viewers share: getting the file, and saying why it is unavailable or cannot be shown.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { ScrollableState } from '@/components/feedback/ScrollableState';
import type { IMediaContentProps, IViewerProps, TMediaFailure } from '@/components/media/viewer.types';
import { AppText } from '@/components/ui/AppText';
import type { TIcon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { parseMediaId } from '@/domain/media/mediaUrl';
import { getMediaSource, type IMediaSource } from '@/domain/media/references';
import { useMediaSnapshot } from '@/hooks/media/useMediaSnapshot';
import { useOpenedMedia } from '@/hooks/media/useOpenedMedia';
import { useProgressReporter } from '@/hooks/media/useProgressReporter';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import type { TUnavailableReason } from '@/services/media/mediaUnavailableError';

type TMediaErrorReason = TUnavailableReason | TMediaFailure | 'no_file';

interface IMediaViewerProps extends IViewerProps {
    Content: ComponentType<IMediaContentProps>;
}

interface IOpenAttemptProps extends Pick<IMediaContentProps, 'title' | 'language' | 'reporter'> {
    Content: ComponentType<IMediaContentProps>;
    source: IMediaSource;
    onRetry: () => void;
}

/** The problems that need no action from the person, or allow none. */
const WAITING_ICONS: Partial<Record<TMediaErrorReason, TIcon>> = {
    offline: CloudOff,
    not_arrived: Hourglass,
    no_file: FileQuestionMark,
};

function MediaErrorState({ reason, onRetry }: { reason: TMediaErrorReason; onRetry?: () => void }): ReactNode {
    const { t } = useTranslation('media');
    const text = { title: t(`problems.${reason}.title`), message: t(`problems.${reason}.message`) };
    const icon = WAITING_ICONS[reason];
    return (
        <ScrollableState>
            {icon ? <EmptyState icon={icon} {...text} /> : <ErrorState onRetry={onRetry} {...text} />}
        </ScrollableState>
    );
}

function DownloadProgress({ progressPct }: { progressPct: number }): ReactNode {
    const { t } = useTranslation('media');
    const label = t('downloading', { percent: useFormatters().formatPercent(progressPct) });
    return (
        <View className="w-full max-w-xs grow justify-center gap-3 self-center p-6">
            <ProgressBar label={label} value={progressPct} max={100} size="lg" />
            <AppText tone="muted" className="text-center">
                {label}
            </AppText>
        </View>
    );
}

function OpenAttempt({ Content, source, onRetry, ...contentProps }: IOpenAttemptProps): ReactNode {
    const { media } = useClinicianServices();
    const state = useOpenedMedia(source);
    const downloadPct = useMediaSnapshot(() => media.getDownloadPct(source.mediaUrl));
    const [failure, setFailure] = useState<TMediaFailure | null>(null);

    if (failure !== null && parseMediaId(source.mediaUrl) === null) {
        // What another host returned may have been an error page, so a retry must not use the stored copy.
        const downloadAgain = (): void => void media.removeDownload(source.mediaUrl).then(onRetry, onRetry);
        return <MediaErrorState reason="url_refused" onRetry={downloadAgain} />;
    }
    if (failure !== null) {
        return <MediaErrorState reason={failure} onRetry={failure === 'pdf_password' ? undefined : onRetry} />;
    }
    if (state.status === 'open') {
        return <Content uri={state.uri} onFailure={setFailure} {...contentProps} />;
    }
    if (downloadPct !== null) {
        return <DownloadProgress progressPct={downloadPct} />;
    }
    return state.status === 'opening' ? <LoadingState /> : <MediaErrorState reason={state.reason} onRetry={onRetry} />;
}

function MediaSession({ Content, resource, language, ...progressOptions }: IMediaViewerProps): ReactNode {
    const reporter = useProgressReporter(resource, progressOptions);
    const [attemptCount, setAttemptCount] = useState(0);
    const source = getMediaSource(resource);
    if (source === null) {
        return <MediaErrorState reason="no_file" />;
    }
    return (
        <OpenAttempt
            key={attemptCount}
            Content={Content}
            source={source}
            title={resource.title}
            language={language}
            reporter={reporter}
            onRetry={() => setAttemptCount(attemptCount + 1)}
        />
    );
}

export function MediaViewer(props: IMediaViewerProps): ReactNode {
    return <MediaSession key={props.resource.mediaUrl} {...props} />;
}
