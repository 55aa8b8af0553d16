// An article on a phone, in a web view that can navigate nowhere.

import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { WebView } from 'react-native-webview';

import { ARTICLE_PAGE_SCRIPT, buildArticlePage } from '@/components/media/article/articlePage';
import { buildArticleCss } from '@/components/media/article/articleStyles';
import { reportArticleScroll } from '@/components/media/article/reportArticleScroll';
import type { IArticleContentProps } from '@/components/media/viewer.types';
import type { IScrollMetrics } from '@/domain/media/documentEnd';
import { useTextScale } from '@/hooks/ui/useTextScale';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

/** The web view hands a URL outside its whitelist to the system's browser, without asking the callback. */
const ALL_ORIGINS = ['*'];

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

interface IArticleWebViewProps extends IArticleContentProps {
    onProcessEnd: () => void;
}

function ArticleWebView({ html, language, reporter, onProcessEnd }: IArticleWebViewProps): ReactNode {
    // Only Android applies the system's font scale to a web view, so `textZoom` turns that off and the CSS applies it.
    const css = buildArticleCss(useThemeColors(), useTextScale() * useWindowDimensions().fontScale);

    const source = useMemo(() => {
        const { scrollFraction = 0 } = reporter.getProgress();
        return { html: buildArticlePage({ html, css, language, scrollFraction }) };
    }, [html, css, language, reporter]);

    return (
        <WebView
            source={source}
            injectedJavaScript={ARTICLE_PAGE_SCRIPT}
            onMessage={({ nativeEvent }) =>
                reportArticleScroll(reporter, JSON.parse(nativeEvent.data) as IScrollMetrics)
            }
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
            onContentProcessDidTerminate={onProcessEnd}
            onRenderProcessGone={onProcessEnd}
            dataDetectorTypes={['none']}
            allowsLinkPreview={false}
            textInteractionEnabled={false}
            textZoom={100}
            style={styles.webView}
        />
    );
}

/** The system can end the web view's process to free memory, which leaves it blank until it is remounted. */
export function ArticleContent(props: IArticleContentProps): ReactNode {
    const [restartCount, setRestartCount] = useState(0);
    return <ArticleWebView key={restartCount} onProcessEnd={() => setRestartCount(restartCount + 1)} {...props} />;
}
