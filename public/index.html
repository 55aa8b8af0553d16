<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="description" content="Teach your patients, and see who understood what." />
        <meta name="theme-color" content="#0b4a48" />
        <title>Kenwell</title>
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/icons/icon-192.png" />
        <style>
            /* React Native for Web fills the viewport, and scrolls only inside its scroll views. */
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }

            /* Visible until the app renders its own theme. */
            html {
                background: #f7f3ec;
                color: #0e1413;
            }
            @media (prefers-color-scheme: dark) {
                html {
                    background: #0e1413;
                    color: #f7f3ec;
                }
            }
        </style>
    </head>
    <body>
        <noscript>
            <p>Turn on JavaScript in your browser to use Kenwell.</p>
            <p lang="es">Active JavaScript en su navegador para usar Kenwell.</p>
        </noscript>
        <div id="root"></div>
    </body>
</html>
