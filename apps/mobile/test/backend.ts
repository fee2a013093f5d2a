import { errorCatalog, type Endpoint, type ErrorCode, type ParsedRequestOf, type ResponseOf } from '@ffm/models';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly extra: object,
  ) {
    super(code);
  }
}

/** Makes a handler answer with one of the API's errors. */
export function refuse(code: ErrorCode, extra = {}): never {
  throw new Refusal(code, extra);
}

type Handler<E extends Endpoint> = (request: ParsedRequestOf<E>) => ResponseOf<E> | Promise<ResponseOf<E>>;

/** An in-memory server behind the app's real client. Requests are checked against the endpoints' schemas. */
class FakeBackend {
  offline = false;
  /** The only access token that it takes. Change it to make the app's one expire. */
  accessToken = '';
  private routes: { endpoint: Endpoint; handler: (request: any) => unknown }[] = [];
  private received: { endpoint: Endpoint; request: any }[] = [];

  reset() {
    Object.assign(this, { offline: false, accessToken: 'access-0', routes: [], received: [] });
  }

  /** The last handler given for an endpoint wins. */
  on<E extends Endpoint>(endpoint: E, handler: Handler<E>) {
    this.routes.unshift({ endpoint, handler });
  }

  /** What the app has sent to an endpoint, oldest first. */
  requests<E extends Endpoint>(endpoint: E): (ParsedRequestOf<E> & { headers: Record<string, string> })[] {
    return this.received.filter((entry) => entry.endpoint === endpoint).map(({ request }) => request);
  }

  async answer(config: InternalAxiosRequestConfig) {
    if (this.offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { statusText: '', headers: {}, config };
    try {
      const data = config.url === '/health' ? {} : await this.route(config);
      return { ...response, status: 200, data: data && JSON.parse(JSON.stringify(data)) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const [status, message] = errorCatalog[error.code];
      const data = { code: error.code, message, ...error.extra };
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, null, { ...response, status, data });
    }
  }

  private route({ method, url = '', params, data, headers }: InternalAxiosRequestConfig) {
    const match = ({ path }: Endpoint) => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    const routes = this.routes.filter(({ endpoint }) => endpoint.method === method?.toUpperCase() && match(endpoint));
    const { endpoint, handler } =
      routes.find(({ endpoint }) => endpoint.path === url) ?? routes[0] ?? refuse('not_found');
    const needsSession = endpoint.access !== 'public' && endpoint.access !== 'inboxToken';
    if (needsSession && headers.Authorization !== `Bearer ${this.accessToken}`) refuse('unauthorized');

    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = {
      params: endpoint.params?.parse({ ...match(endpoint)?.groups }),
      query: endpoint.query?.parse(params ?? {}),
      body: endpoint.body ? endpoint.body.parse(body) : body,
      headers: { ...headers },
    };
    this.received.push({ endpoint, request });
    return handler(request);
  }
}

export const backend = new FakeBackend();
