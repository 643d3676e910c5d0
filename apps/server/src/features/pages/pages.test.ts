import { LOCALES } from '@fmp/contract/account';
import { LEGAL_PAGES } from '@fmp/contract/deletion';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { expect, test } from 'vitest';

const api = await backendForFile();
api.services.site.operator = 'Gölbaşı & Sons <script>"x"</script>';

const read = async (path, headers) => (await fetch(api.url + path, { headers })).text();
const titleOf = (page) => /<h1>(.+)<\/h1>/.exec(page)[1];

test.each(LEGAL_PAGES)(
  '%s comes in six languages, and names the operator as text',
  async (name) => {
    const pages = await Promise.all(LOCALES.map((locale) => read(`/${name}?lang=${locale}`)));

    expect(new Set(pages.map(titleOf)).size).toBe(6);
    for (const page of pages) {
      expect(page).toContain('Gölbaşı &amp; Sons &lt;script&gt;&quot;x&quot;&lt;/script&gt;');
      expect(page).toContain('mailto:operator@example.com');
    }
  },
);

test.each([
  ['', 'de, pt-BR;q=0.8', 'Termos de uso'],
  ['?lang="><b>', 'ja', 'Terms of use'],
])('"%s" from a browser that reads %s gives %s', async (query, languages, title) => {
  expect(titleOf(await read(`/terms${query}`, { 'accept-language': languages }))).toBe(title);
});

test("only the page's own scripts may run", async () => {
  const reply = await fetch(`${api.url}/delete-account`);
  const [, nonce] = /<script nonce="(.+?)"/.exec(await reply.text());

  expect(reply.headers.get('content-security-policy')).toContain(`script-src 'nonce-${nonce}';`);
  expect(await read('/delete-account')).not.toContain(nonce);
});
