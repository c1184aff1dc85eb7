/** Takes the token out of the address, so that it is in no history entry or bookmark. */
function takeToken(): string | null {
  const token = new URLSearchParams(location.hash.slice(1)).get('token');
  if (token !== null) history.replaceState(history.state, '', '/app/');
  return token;
}

// Read at once, before the navigator rewrites the address.
let waiting = takeToken();

export function watchSignInLinks(onToken: (token: string) => void): () => void {
  if (waiting !== null) onToken(waiting);
  waiting = null;
  // Every link is to `/app/link`, which the address never stays on, so each loads the page anew.
  return () => {};
}

/** The token has left the address, so it cannot come again. */
export function noteSpentLink(): void {}
