// An in-memory HTTP server with the API's routes. It serves what a test seeds,
// records each request and holds no business rule.

import type { ErrorBody, ErrorCode } from '../../src/services/api/generatedApi';
import type { EndpointName, EndpointResponse } from '../api/endpointTypes';
import { matchRoute, type RouteMatch } from './openApiRoutes';

interface RecordedRequest {
  endpointName: EndpointName;
  path: string;
  /** Keyed as in the OpenAPI file: `outing_id`. */
  pathParams: Record<string, string>;
  query: Record<string, string>;
  authorization: string | null;
  /** Parsed JSON, the text of another content type, or undefined. */
  body: unknown;
}

/** A handler that throws is a network error; one that never settles, a timeout. */
type RequestHandler<Body> = (
  request: RecordedRequest
) => Body | Response | Promise<Body | Response>;

export type SeededResponses = {
  [Name in EndpointName]?: unknown extends EndpointResponse<Name>
    ? RequestHandler<void>
    : EndpointResponse<Name> | RequestHandler<EndpointResponse<Name>>;
};

export function buildRefusal(
  status: number,
  code: ErrorCode,
  params: ErrorBody['params'] = {}
): Response {
  const body: ErrorBody = { code, params, detail: 'Refused by FakeHttpServer' };
  return Response.json(body, { status });
}

async function readBody(request: Request): Promise<unknown> {
  const text = await request.text();
  if (!text) {
    return undefined;
  }
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return isJson ? JSON.parse(text) : text;
}

function buildResponse(route: RouteMatch, result: unknown): Response {
  if (result instanceof Response) {
    return result;
  }
  if (route.responseKind === 'empty') {
    return new Response(null, { status: 204 });
  }
  if (result !== undefined) {
    return Response.json(result);
  }
  return route.responseKind === 'array'
    ? Response.json([])
    : buildRefusal(404, 'not_found');
}

export class FakeHttpServer {
  readonly requests: RecordedRequest[] = [];
  private readonly responses: SeededResponses = {};

  /** An endpoint without a value answers 204, an empty array or 404, by its response type. */
  seedResponses(responses: SeededResponses): void {
    Object.assign(this.responses, responses);
  }

  refuseRequests(
    endpointName: EndpointName,
    ...refusal: Parameters<typeof buildRefusal>
  ): void {
    this.seedResponses({ [endpointName]: () => buildRefusal(...refusal) });
  }

  /** The endpoint records its requests, and their responses are lost. */
  dropResponses(endpointName: EndpointName): void {
    this.seedResponses({
      [endpointName]: () => Promise.reject(new TypeError('fetch failed')),
    });
  }

  listRequests(endpointName: EndpointName): RecordedRequest[] {
    return this.requests.filter(
      request => request.endpointName === endpointName
    );
  }

  async handleRequest(request: Request): Promise<Response> {
    const abortion = new Promise<never>((_, reject) =>
      request.signal.addEventListener('abort', () =>
        reject(request.signal.reason)
      )
    );
    return Promise.race([this.routeRequest(request), abortion]);
  }

  private async routeRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const route = matchRoute(request.method, pathname);
    const recordedRequest: RecordedRequest = {
      endpointName: route.endpointName,
      path: pathname,
      pathParams: route.pathParams,
      query: Object.fromEntries(searchParams),
      authorization: request.headers.get('Authorization'),
      body: await readBody(request),
    };
    this.requests.push(recordedRequest);
    const seed: unknown = this.responses[route.endpointName];
    const result =
      typeof seed === 'function' ? await seed(recordedRequest) : seed;
    return buildResponse(route, result);
  }
}
