/** The server that serves the browser app is also its API. */
export const serverAddress = window.location.origin;
