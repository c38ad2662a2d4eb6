import type { Credentials } from '../src/auth/accountRepository';

type FormValues = Record<string, string | string[]>;

/** An HTTP client that keeps cookies and submits forms as a browser does, without redirects. */
export function createConsoleClient(
  serverUrl: string,
  defaultHeaders: Record<string, string> = {},
) {
  const cookies = new Map<string, string>();

  function getCookieHeader() {
    return [...cookies.values()].join('; ');
  }

  async function sendRequest(path: string, init: RequestInit = {}) {
    const response = await fetch(`${serverUrl}${path}`, {
      ...init,
      headers: { cookie: getCookieHeader(), ...defaultHeaders, ...init.headers },
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.split('=')[0], header.split(';')[0]);
    }
    return response;
  }

  async function readPage(path: string) {
    return (await sendRequest(path)).text();
  }

  async function submitForm(path: string, values: FormValues = {}) {
    const csrfToken = /name="_csrf" value="([^"]+)"/.exec(await readPage('/console/sign-in'))![1];
    const entries = Object.entries({ _csrf: csrfToken, ...values }).flatMap(([name, value]) =>
      [value].flat().map((item) => [name, item]),
    );
    return sendRequest(path, { method: 'POST', body: new URLSearchParams(entries) });
  }

  function signIn(credentials: Credentials) {
    return submitForm('/console/sign-in', credentials);
  }

  return { getCookieHeader, sendRequest, readPage, submitForm, signIn };
}

export type ConsoleClient = ReturnType<typeof createConsoleClient>;
