import type { onRequest, Request } from 'firebase-functions/v2/https';

import { localeSchema, type Locale } from '@streamside/domain/fields';
import { JOIN_PAGE_PATH, normalizeInviteCode } from '@streamside/domain/groups/inviteCode';

import { createAppleAssociation, createAssetLinks } from './appLinks';
import { createDamagedLinkPage, createJoinPage } from './joinPage';
import { html } from './markup';
import { CONTENT_SECURITY_POLICY, renderPage, type Page, type PageContext } from './pageLayout';
import { readPageSettings } from './pageSettings';
import { PAGE_TEXTS } from './pageTexts';
import { createDeletionPage, createPolicyPage } from './policyPages';

type Response = Parameters<ReturnType<typeof onRequest>>[1];

const PAGE_HEADERS = {
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  // A store must not learn the invite code from the address of the page that linked to it.
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  Vary: 'Accept-Language, User-Agent',
};

/** A chat app's link preview sends no `Accept-Language`, and gets the first of these: Korean. */
function selectLocale(request: Request): Locale {
  return localeSchema.catch('en').parse(request.query.lang ?? request.acceptsLanguages('ko', 'en'));
}

function sendPage(response: Response, context: PageContext, page: Page): void {
  response.set(PAGE_HEADERS).type('html').send(renderPage(context, page));
}

function sendJoinPage(request: Request, response: Response, context: PageContext): void {
  const { code } = request.query;
  const inviteCode = typeof code === 'string' ? normalizeInviteCode(code) : null;
  const userAgent = request.get('user-agent') ?? '';
  response.set('X-Robots-Tag', 'noindex');
  if (inviteCode) sendPage(response, context, createJoinPage(context, inviteCode, userAgent));
  else sendPage(response.status(400), context, createDamagedLinkPage(context, userAgent));
}

export function servePage(request: Request, response: Response): void {
  const settings = readPageSettings(process.env, `${request.protocol}://${request.get('host')}`);
  const context = { locale: selectLocale(request), settings };
  switch (request.path) {
    case JOIN_PAGE_PATH:
      return sendJoinPage(request, response, context);
    case '/privacy':
      return sendPage(response, context, createPolicyPage(context, 'privacy'));
    case '/guidelines':
      return sendPage(response, context, createPolicyPage(context, 'guidelines'));
    case '/delete-account':
      return sendPage(response, context, createDeletionPage(context));
    case '/.well-known/apple-app-site-association':
      return void response.json(createAppleAssociation(settings));
    case '/.well-known/assetlinks.json':
      return void response.json(createAssetLinks(settings));
    case '/picture-light.jpg':
    case '/picture-dark.jpg':
      // A function's working directory is its package.
      return response.sendFile(request.path, { root: 'assets', maxAge: '1d' });
    default: {
      const { notFound, tagline } = PAGE_TEXTS[context.locale];
      const page = { title: notFound, content: html`<p>${tagline}</p>` };
      return sendPage(response.status(404), context, page);
    }
  }
}
