import { createHash } from 'node:crypto';

import { policies } from '@streamside/domain/accounts/policies';
import type { Locale } from '@streamside/domain/fields';

import { html, type Markup } from './markup';
import type { PageSettings } from './pageSettings';
import { PAGE_STYLES } from './pageStyles';
import { PAGE_TEXTS } from './pageTexts';

export interface PageContext {
  locale: Locale;
  settings: PageSettings;
}

export interface Page {
  title: string;
  content: Markup;
  /** Shown above the title, at the full width. */
  picture?: Markup;
  /** The query parameters that the link to the other language keeps. */
  parameters?: Record<string, string>;
}

// `execCommand`, since the browsers inside chat apps deny the Clipboard API.
const COPY_SCRIPT = `
document.getElementById('copy')?.addEventListener('click', ({ target }) => {
  getSelection().selectAllChildren(document.getElementById('code'));
  if (document.execCommand('copy')) target.textContent = target.dataset.copiedLabel;
});
`;

function getHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

/** Lets a page load only its own pictures, and run only its own style and script. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "img-src 'self'",
  `style-src ${getHashSource(PAGE_STYLES)}`,
  `script-src ${getHashSource(COPY_SCRIPT)}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

// Outside the template, so that formatting cannot change the hashed text.
const STYLE_ELEMENT: Markup = { source: `<style>${PAGE_STYLES}</style>` };
const SCRIPT_ELEMENT: Markup = { source: `<script>${COPY_SCRIPT}</script>` };

/** Links are relative, so that the pages also work under a path prefix. */
export function renderPage(
  { locale, settings }: PageContext,
  { title, content, picture, parameters }: Page,
): string {
  const { appName, tagline, otherLanguage, deletion } = PAGE_TEXTS[locale];
  const otherLanguageQuery = new URLSearchParams({ ...parameters, lang: otherLanguage.locale });
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${appName}</title>
        <meta name="description" content="${tagline}" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="${appName}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${tagline}" />
        <meta property="og:image" content="${settings.pagesUrl}/picture-light.jpg" />
        <meta property="og:image:width" content="1200" />
        <meta property="og:image:height" content="630" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        ${picture ?? ''}
        <main>
          <header>
            <p class="brand">${appName}</p>
            <h1>${title}</h1>
          </header>
          ${content}
        </main>
        <footer>
          <a href="privacy?lang=${locale}">${policies[locale].privacy.title}</a>
          <a href="guidelines?lang=${locale}">${policies[locale].guidelines.title}</a>
          <a href="delete-account?lang=${locale}">${deletion.title}</a>
          <a href="?${otherLanguageQuery.toString()}" lang="${otherLanguage.locale}"
            >${otherLanguage.name}</a
          >
        </footer>
        ${SCRIPT_ELEMENT}
      </body>
    </html>`.source;
}
