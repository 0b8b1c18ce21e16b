import type { Socket, SocketHandlers, Unsubscribe } from '~/shared/device';
import type { ApiEndpoint, HttpReply, HttpRequest } from '../support/transport';
import { applyFault, type NetworkFault } from './faults';
import { type Interceptor, InterceptorChain } from './InterceptorChain';

/** A method and a path without its query, such as "POST /transactions". */
type Route = string | RegExp;

/** Selects every request by default. */
interface RequestFilter {
  route?: Route;
  count?: number;
}

function matchesRoute({ method, path }: HttpRequest, route: Route = /./): boolean {
  const requestRoute = `${method} ${path}`;
  return typeof route === 'string' ? requestRoute === route : route.test(requestRoute);
}

/** One phone's connection to the server. */
export class FakeNetwork {
  areSocketsBlocked = false;
  private isConnected = true;
  private readonly requests: HttpRequest[] = [];
  private readonly interceptors = new InterceptorChain<HttpRequest, HttpReply>();
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private readonly sockets = new Set<Socket>();

  constructor(private readonly endpoint: ApiEndpoint) {}

  /** False is airplane mode: requests fail, sockets close, and the app is notified. */
  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) this.closeSockets();
    this.listeners.forEach((listener) => listener(isConnected));
  }

  /** Returns a function that ends the fault. */
  failRequests(fault: NetworkFault, filter?: RequestFilter): Unsubscribe {
    return this.interceptRequests((_, proceed) => applyFault(fault, proceed), filter);
  }

  /** Keeps requests from reaching the server until the returned function is called. */
  holdRequests(filter?: RequestFilter): () => void {
    const heldRequests: (() => void)[] = [];
    const stopHolding = this.interceptRequests(
      (_, proceed) => new Promise<void>((resolve) => heldRequests.push(resolve)).then(proceed),
      filter
    );
    return () => {
      stopHolding();
      heldRequests.forEach((releaseRequest) => releaseRequest());
    };
  }

  interceptRequests(
    interceptor: Interceptor<HttpRequest, HttpReply>,
    { route, count }: RequestFilter = {}
  ): Unsubscribe {
    const isMatch = (request: HttpRequest): boolean => matchesRoute(request, route);
    return this.interceptors.addInterceptor(interceptor, isMatch, count);
  }

  /** Returns the requests that the app has attempted, oldest first. */
  getRequests(route?: Route): HttpRequest[] {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  closeSockets(): void {
    this.sockets.forEach((socket) => socket.close());
    this.sockets.clear();
  }

  async sendRequest(request: HttpRequest): Promise<HttpReply> {
    this.requests.push(request);
    if (!this.isConnected) throw new Error('The phone is offline');
    return this.interceptors.runOperation(request, () => this.endpoint.sendRequest(request));
  }

  openSocket(handlers: SocketHandlers): Socket {
    if (!this.isConnected || this.areSocketsBlocked) {
      void Promise.resolve().then(handlers.onClose);
      return { send: () => undefined, close: () => undefined };
    }
    const socket = this.endpoint.openSocket(handlers);
    this.sockets.add(socket);
    return socket;
  }

  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }
}
