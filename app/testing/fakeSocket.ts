/**
 * Replaces WebSocket with one that talks to the in-memory API, which must have `chatRoutes`.
 * `mode` says what becomes of a send: 'ack', 'reject', 'drop', or 'dropAck' (stored, unanswered).
 */
export function installFakeSocket(api) {
  const network = {
    mode: 'ack',
    reachable: true,
    /** Every socket ever made, oldest first. */
    sockets: [],
    /** Every frame that the app sent. */
    sent: [],
    open: () => network.sockets.filter(socket => socket.isOpen),
    push: frame => network.open().forEach(socket => socket.receive(frame)),
    cut: (code = 1006) => network.open().forEach(socket => socket.close(code)),
  };
  const soon = action => void Promise.resolve().then(action);

  globalThis.WebSocket = class FakeSocket {
    isOpen = false;
    isClosed = false;

    constructor(url) {
      this.claims = api.auth.verify(url.split('/ws?token=')[1]);
      network.sockets.push(this);
      soon(() => {
        if (this.isClosed || !network.reachable || !this.claims) return this.close(1006);
        this.isOpen = true;
        this.onopen();
      });
    }

    receive(frame) {
      soon(() => this.isOpen && this.onmessage({ data: JSON.stringify(frame) }));
    }

    send(text) {
      if (!this.isOpen) throw new Error('The socket is not open.');
      const frame = JSON.parse(text);
      const { tempId, body } = frame;
      network.sent.push(frame);
      if (network.mode === 'drop') return;
      if (network.mode === 'reject')
        return this.receive({
          type: 'message.error',
          tempId,
          code: 'refused',
          message: 'Not now.',
        });
      const message = api.chat.store(body, this.claims.sub, tempId);
      if (network.mode === 'ack') this.receive({ type: 'message.ack', tempId, ...message });
    }

    close(code = 1005) {
      if (!this.isClosed) soon(() => this.onclose({ code }));
      this.isOpen = false;
      this.isClosed = true;
    }
  };
  return network;
}
