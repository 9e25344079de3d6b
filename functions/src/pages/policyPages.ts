import { DELETION_EFFECTS, policies } from '@streamside/domain/accounts/policies';

import { html, type Markup } from './markup';
import type { Page, PageContext } from './pageLayout';
import { PAGE_TEXTS } from './pageTexts';

function renderSection({ heading, body }: { heading: string; body: string }): Markup {
  return html`<section>
    <h2>${heading}</h2>
    <p>${body}</p>
  </section>`;
}

function renderContact({ locale, settings }: PageContext): Markup {
  return html`<p>${policies[locale].contact.replace('{{email}}', settings.supportEmail)}</p>`;
}

export function createPolicyPage(context: PageContext, name: 'guidelines' | 'privacy'): Page {
  const { title, sections } = policies[context.locale][name];
  return { title, content: html`${sections.map(renderSection)} ${renderContact(context)}` };
}

export function createDeletionPage(context: PageContext): Page {
  const { locale, settings } = context;
  const texts = PAGE_TEXTS[locale].deletion;
  const emailLink = `mailto:${settings.supportEmail}?subject=${encodeURIComponent(texts.title)}`;
  return {
    title: texts.title,
    content: html`${renderSection({ heading: texts.inAppTitle, body: texts.inApp })}
      ${renderSection({ heading: texts.byEmailTitle, body: texts.byEmail })}
      <a class="button" href="${emailLink}">${texts.emailAction}</a>
      <section>
        <h2>${texts.effectsTitle}</h2>
        <ul>
          ${Object.values(DELETION_EFFECTS[locale]).map((effect) => html`<li>${effect}</li>`)}
        </ul>
      </section>
      ${renderContact(context)}`,
  };
}
