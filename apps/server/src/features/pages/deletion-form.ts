import type { Locale } from '@fmp/contract/account';
import { type Html, html } from './html.ts';
import type { Site } from './site.ts';
import type { Words } from './words/en.ts';

/** Runs in the browser. All that varies reaches it through the form's data attributes. */
const SCRIPT = html`
const form = document.querySelector('form');
const { clientId, done, unknown, failed } = form.dataset;
const { confirm, outcome } = form.elements;
let idToken;

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  const reply = await fetch(location.pathname, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ idToken, confirmed: true }),
  }).catch(() => null);
  confirm.hidden = true;
  outcome.value = { 204: done, 404: unknown }[reply?.status] ?? failed;
});

if (window.google) {
  google.accounts.id.initialize({
    client_id: clientId,
    callback({ credential }) {
      idToken = credential;
      confirm.hidden = false;
      outcome.value = '';
    },
  });
  google.accounts.id.renderButton(form.firstElementChild, { locale: form.lang });
} else {
  outcome.value = failed;
}`;

/** Signing in only says whose account it is. A second press confirms. */
export function deletionForm(
  { signIn }: Site,
  words: Words['form'],
  { locale, nonce }: { locale: Locale; nonce: string },
): Html {
  return html`
<form lang="${locale}" data-client-id="${signIn.clientId}"
  data-done="${words.done}" data-unknown="${words.unknown}" data-failed="${words.failed}">
  <div></div>
  <p><button name="confirm" hidden>${words.confirm}</button></p>
  <strong><output name="outcome"></output></strong>
</form>
<script nonce="${nonce}" src="${signIn.script}"></script>
<script nonce="${nonce}" type="module">${SCRIPT}</script>`;
}
