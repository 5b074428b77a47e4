import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { contract } from '../../domain/contract';
import { type Endpoint, Nothing, pathParams, sendsJson } from '../../domain/contract/endpoint';
import { Failure } from '../../domain/contract/failure';
import { version } from '../../package.json';

const json = (schema: z.ZodType): { 'application/json': { schema: z.ZodType } } => ({
  'application/json': { schema },
});

const UPLOAD = { 'multipart/form-data': { schema: z.object({ file: z.file() }) } };

function toOperation(operationId: string, endpoint: Endpoint): ZodOpenApiOperationObject {
  const fields = Object.entries((endpoint.input as z.ZodObject).shape);
  const inPath = pathParams(endpoint);
  const path = z.object(Object.fromEntries(fields.filter(([name]) => inPath.includes(name))));
  const rest = z.object(Object.fromEntries(fields.filter(([name]) => !inPath.includes(name))));
  const body = endpoint.upload ? UPLOAD : sendsJson(endpoint) ? json(rest) : undefined;
  return {
    operationId,
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    security: endpoint.access === 'public' ? [] : [{ token: [] }],
    requestParams: sendsJson(endpoint) ? { path } : { path, query: rest },
    requestBody: body && { content: body },
    responses: {
      ...(endpoint.output === Nothing
        ? { 204: { description: 'Done' } }
        : { 200: { description: 'Done', content: json(endpoint.output) } }),
      default: { description: 'Refused', content: json(Failure) },
    },
  };
}

export function openApiDocument(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: toOperation(name, endpoint) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Tipoff', version },
    security: [{ token: [] }],
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
