import { IncomingMessage } from 'node:http';

/**
 * Once a server listens for upgrades, Node leaves unread the body of every request that offers one.
 * Java's HttpClient and `curl --http2` offer HTTP/2 with ordinary requests. Node decides by this
 * property, so every offer but a WebSocket's is ignored, as HTTP allows.
 */
export class WebSocketOnlyRequest extends IncomingMessage {
  declare private offersUpgrade: boolean | null;

  get upgrade(): boolean {
    return (
      this.offersUpgrade === true &&
      this.method === 'GET' &&
      this.headers.upgrade?.toLowerCase() === 'websocket'
    );
  }

  set upgrade(offered: boolean | null) {
    this.offersUpgrade = offered;
  }
}
