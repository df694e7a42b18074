// Matches a request to its operation in the server's OpenAPI file.

import { readFileSync } from 'fs';
import { join } from 'path';

import type { EndpointName } from '../api/endpointTypes';

interface Operation {
  operationId: string;
  responses: Record<
    string,
    { content?: Record<string, { schema: { type?: string } }> }
  >;
}

export interface RouteMatch {
  endpointName: EndpointName;
  pathParams: Record<string, string>;
  responseKind: 'empty' | 'array' | 'object';
}

const OPENAPI_PATH = join(__dirname, '../../../server/openapi.json');

const operationsByPath: Record<string, Record<string, Operation>> = JSON.parse(
  readFileSync(OPENAPI_PATH, 'utf8')
).paths;

function convertToEndpointName(operationId: string): EndpointName {
  return operationId.replace(/_(\w)/g, (_, letter: string) =>
    letter.toUpperCase()
  ) as EndpointName;
}

function getResponseKind({ responses }: Operation): RouteMatch['responseKind'] {
  if ('204' in responses) {
    return 'empty';
  }
  const schema = responses['200']?.content?.['application/json']?.schema;
  return schema?.type === 'array' ? 'array' : 'object';
}

export function matchRoute(method: string, path: string): RouteMatch {
  for (const [template, operations] of Object.entries(operationsByPath)) {
    const operation = operations[method.toLowerCase()];
    const match = path.match(
      `^${template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`
    );
    if (operation && match) {
      return {
        endpointName: convertToEndpointName(operation.operationId),
        pathParams: { ...match.groups },
        responseKind: getResponseKind(operation),
      };
    }
  }
  throw new Error(`openapi.json has no operation for ${method} ${path}`);
}
