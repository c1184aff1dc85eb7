/** Calls a server over its socket, and gives the reply's body. Anything but success throws. */
export function httpClient(url: string, token?: string) {
  return async (method: string, path: string, body?: unknown) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${text}`);
    return text && JSON.parse(text);
  };
}

export async function httpSignIn(url: string, how: 'signup' | 'login', email: string) {
  const tokens = await httpClient(url)('POST', `/auth/${how}`, {
    email,
    password: 'a sample password',
  });
  return Object.assign(httpClient(url, tokens.access_token), { token: tokens.access_token });
}
