import {
  APP_SCHEME,
  createSchemeLink,
  formatInviteCode,
} from '@streamside/domain/groups/inviteCode';

import { html, type Markup } from './markup';
import type { Page, PageContext } from './pageLayout';
import type { PageSettings } from './pageSettings';
import { PAGE_TEXTS } from './pageTexts';

type Platform = 'android' | 'ios' | 'other';

const PICTURE = html`<picture>
  <source srcset="picture-dark.jpg" media="(prefers-color-scheme: dark)" />
  <img src="picture-light.jpg" width="1200" height="630" alt="" />
</picture>`;

/** An iPad reports itself as a Mac, and so counts as `other`. */
function detectPlatform(userAgent: string): Platform {
  if (/Android/.test(userAgent)) return 'android';
  return /iPhone|iPad/.test(userAgent) ? 'ios' : 'other';
}

/** Opens the app, or else its store page, also from the browser inside KakaoTalk. */
function createIntentLink(inviteCode: string, settings: PageSettings): string {
  return [
    `intent://join/${inviteCode}#Intent`,
    `scheme=${APP_SCHEME}`,
    `package=${settings.androidPackage}`,
    `S.browser_fallback_url=${encodeURIComponent(settings.playStoreUrl)}`,
    'end',
  ].join(';');
}

function renderStoreButtons({ locale, settings }: PageContext, platform: Platform): Markup[] {
  const texts = PAGE_TEXTS[locale].join;
  const stores = [
    { url: platform === 'android' ? null : settings.appStoreUrl, label: texts.appStore },
    { url: platform === 'ios' ? null : settings.playStoreUrl, label: texts.playStore },
  ];
  return stores.flatMap(({ url, label }) =>
    url ? [html`<a class="button" href="${url}">${label}</a>`] : [],
  );
}

/** The same for every well-formed code, so that it reveals neither a group nor whether one exists. */
export function createJoinPage(context: PageContext, inviteCode: string, userAgent: string): Page {
  const { tagline, join: texts } = PAGE_TEXTS[context.locale];
  const platform = detectPlatform(userAgent);
  const appLink =
    platform === 'android'
      ? createIntentLink(inviteCode, context.settings)
      : createSchemeLink(inviteCode);
  return {
    title: texts.title,
    picture: PICTURE,
    parameters: { code: inviteCode },
    content: html`<p>${tagline}</p>
      <div class="invite">
        <div>
          <p>${texts.code}</p>
          <strong id="code" translate="no">${formatInviteCode(inviteCode)}</strong>
        </div>
        <button id="copy" aria-live="polite" data-copied-label="${texts.copied}">
          ${texts.copy}
        </button>
      </div>
      <a class="button primary" href="${appLink}">${texts.open}</a>
      <h2>${texts.installTitle}</h2>
      <ol>
        ${texts.installSteps.map((step) => html`<li>${step}</li>`)}
      </ol>
      ${renderStoreButtons(context, platform)}`,
  };
}

export function createDamagedLinkPage(context: PageContext, userAgent: string): Page {
  const texts = PAGE_TEXTS[context.locale].join;
  return {
    title: texts.damagedTitle,
    picture: PICTURE,
    content: html`<p>${texts.damagedMessage}</p>
      ${renderStoreButtons(context, detectPlatform(userAgent))}`,
  };
}
