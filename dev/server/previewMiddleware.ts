import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { printHtml } from './printHtml';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: (error?: unknown) => void) => void;

interface Resource {
  contentType: string;
  body: string | Buffer;
}

/** Font files by `fontFamily`, relative to the project directory. */
const FONT_PATHS = {
  'Inter-Regular': 'assets/fonts/Inter-Regular.ttf',
  'Inter-Medium': 'assets/fonts/Inter-Medium.ttf',
  'Inter-SemiBold': 'assets/fonts/Inter-SemiBold.ttf',
  'Inter-Bold': 'assets/fonts/Inter-Bold.ttf',
  MaterialDesignIcons: 'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
};

// The weight range keeps the browser from synthesizing a bolder face.
const FONT_FACES = Object.keys(FONT_PATHS)
  .map((family) => `@font-face { font-family: ${family}; font-weight: 1 999; src: url(/preview/fonts/${family}); }`)
  .join('\n');

/** Serves `/preview` (the app beside its panel) and `/preview/app` (the app alone), and passes the rest to Metro. */
export function createPreviewMiddleware(projectDirectory: string, metroMiddleware: Middleware): Middleware {
  const readProjectFile = (relativePath: string) => readFile(path.join(projectDirectory, relativePath));

  async function renderPage(directory: string, isDevelopmentBuild: boolean): Promise<Resource> {
    const body = `<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
          <title>Semestra</title>
          <link rel="icon" href="data:," />
          <style>${FONT_FACES}\n${await readProjectFile(`${directory}/styles.css`)}</style>
        </head>
        <body>
          <div id="root"></div>
          <script src="/${directory}/index.bundle?platform=web&dev=${isDevelopmentBuild}&minify=false"></script>
        </body>
      </html>`;
    return { contentType: 'text/html; charset=utf-8', body };
  }

  async function findResource(request: IncomingMessage): Promise<Resource | null> {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname === '/preview' || pathname === '/preview/') {
      return renderPage('dev/panel', true);
    }
    if (pathname === '/preview/app') {
      return renderPage('dev/preview', searchParams.get('dev') !== 'false');
    }
    if (pathname === '/preview/print' && request.method === 'POST') {
      return { contentType: 'application/pdf', body: await printHtml(await text(request)) };
    }
    const fontPath = Object.entries(FONT_PATHS).find(([family]) => pathname === `/preview/fonts/${family}`)?.[1];
    return fontPath ? { contentType: 'font/ttf', body: await readProjectFile(fontPath) } : null;
  }

  return (request, response, next) => {
    // Metro refuses a POST from any origin but the host that it listens on, which would break printing.
    if (request.url?.startsWith('/preview') && request.headers.host?.startsWith('localhost:')) {
      response.writeHead(307, { Location: `http://127.0.0.1:${request.socket.localPort}${request.url}` }).end();
      return;
    }
    findResource(request).then((resource) => {
      if (resource) {
        response.setHeader('Content-Type', resource.contentType).end(resource.body);
      } else {
        metroMiddleware(request, response, next);
      }
    }, next);
  };
}
