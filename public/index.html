<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/icons/192.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            /* The trailhead's dawn, seen until the app draws over it. */
            body {
                overflow: hidden;
                color: #fff;
                background: linear-gradient(
                    #173f66,
                    #35738f 55%,
                    #fbd9a5 74%,
                    #467f70 74%,
                    #12332b
                );
            }
            /* Breaks Japanese between phrases, so that no line holds only the end of a word. */
            :lang(ja) {
                word-break: auto-phrase;
                text-wrap-style: pretty;
                line-break: strict;
            }
            #root {
                display: flex;
            }
            /* Two tones, so that one shows on any sky or page. */
            :where(:focus-visible:not([tabindex='-1'])) {
                outline: 2px solid #101418 !important;
                outline-offset: 2px;
                box-shadow: 0 0 0 2px #fff !important;
                border-radius: 8px;
            }
        </style>
    </head>
    <body>
        <noscript>This timer needs JavaScript. このタイマーにはJavaScriptが必要です。</noscript>
        <div id="root"></div>
    </body>
</html>
