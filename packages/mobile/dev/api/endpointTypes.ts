// The name, argument and response of each generated endpoint.

import type { generatedApi } from '../../src/services/api/generatedApi';

type Endpoints = typeof generatedApi.endpoints;

export type EndpointName = keyof Endpoints;

export type EndpointArgument<Name extends EndpointName> =
  Endpoints[Name]['Types']['QueryArg'];

export type EndpointResponse<Name extends EndpointName> =
  Endpoints[Name]['Types']['ResultType'];
