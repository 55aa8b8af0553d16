// A resource's `mediaUrl` is either `/media/<id>`, a file on our own server, or the https URL of a video elsewhere.

import { MAX_URL_LENGTH } from '@/domain/limits';
import type { TFields } from '@/domain/tables';

const MEDIA_PATH_PATTERN = /^\/media\/([0-9a-f-]{36})$/i;
/** Captures the host name and the path. A URL with a user name or password does not match. */
const HTTPS_URL_PATTERN = /^https:\/\/([^\s/\\?#@:]+)(?::\d+)?(\/[^\s?#]*)?(?:[?#]\S*)?$/i;
const VIDEO_FILE_PATH_PATTERN = /\.(mp4|m4v|mov|webm)$/i;
const WEB_PAGE_PATH_PATTERN = /(^|\/|\.html?)$/i;
const PLAYLIST_PATH_PATTERN = /\.(m3u8|mpd)$/i;

/** Sites whose share links open a page with a player. */
const VIDEO_PAGE_HOSTS = [
    '1drv.ms',
    'dailymotion.com',
    'drive.google.com',
    'facebook.com',
    'fb.watch',
    'instagram.com',
    'loom.com',
    'tiktok.com',
    'vimeo.com',
    'youtu.be',
    'youtube-nocookie.com',
    'youtube.com',
];

type TVideoUrlIssue = 'not_https' | 'web_page' | 'playlist';

export function formatMediaUrl(mediaId: string): string {
    return `/media/${mediaId}`;
}

/** Returns null when `mediaUrl` is not a file on our own server. */
export function parseMediaId(mediaUrl: string): string | null {
    return MEDIA_PATH_PATTERN.exec(mediaUrl)?.[1].toLowerCase() ?? null;
}

/** Lists the media URLs in a resource, or in an edit that holds only some of its fields. */
export function listMediaUrls(fields: Partial<Pick<TFields<'resources'>, 'mediaUrl' | 'translations'>>): string[] {
    const versions = [fields, ...Object.values(fields.translations ?? {})];
    return versions.flatMap(({ mediaUrl }) => mediaUrl ?? []);
}

/** Checks a video URL without requesting it. A path with no file extension is accepted, as signed URLs have none. */
export function findVideoUrlIssue(url: string): TVideoUrlIssue | null {
    const match = url.length <= MAX_URL_LENGTH ? HTTPS_URL_PATTERN.exec(url.trim()) : null;
    if (!match) {
        return 'not_https';
    }
    const [, host, path = ''] = match;
    if (VIDEO_FILE_PATH_PATTERN.test(path)) {
        return null;
    }
    if (PLAYLIST_PATH_PATTERN.test(path)) {
        return 'playlist';
    }
    const isVideoPageHost = VIDEO_PAGE_HOSTS.some((pageHost) => `.${host.toLowerCase()}`.endsWith(`.${pageHost}`));
    return isVideoPageHost || WEB_PAGE_PATH_PATTERN.test(path) ? 'web_page' : null;
}
