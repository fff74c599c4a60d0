import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { id, instant } from '@shared/api/fields';
import { profile } from '@shared/api/profiles';
import { requestDetail, serviceRequest } from '@shared/api/requests';
import { type Access, type RouteSpec, splitRouteKey } from '@shared/api/route';
import { routes } from '@shared/api/routes';
import { version } from '../../package.json';

const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().describe('Fit to show, in the language of Accept-Language'),
    field: z.string().optional(),
    opensAt: instant.optional().describe('With `closed`'),
  }),
});

const components = {
  Error: errorReply,
  Profile: profile,
  Request: serviceRequest,
  RequestDetail: requestDetail,
};
for (const [name, schema] of Object.entries(components)) z.globalRegistry.add(schema, { id: name });

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const file = z.string().meta({ format: 'binary' });
const refusal = (description: string) => ({ description, content: json(errorReply) });

function describeAccess(access: Access): string {
  if (access === 'public') return 'Needs no sign-in.';
  return access === 'signed_in' ? 'For any verified phone.' : `For: ${access.join(', ')}.`;
}

function bodyOf({ body, uploadLimit }: RouteSpec): NonNullable<RouteConfig['request']>['body'] {
  if (!uploadLimit) return body && { required: true, content: json(body) };
  const schema = z.object({ file: file.describe(`At most ${uploadLimit} bytes`) });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function responsesOf(spec: RouteSpec): RouteConfig['responses'] {
  const content = spec.download ? { [spec.download]: { schema: file } } : spec.reply && json(spec.reply);
  const conflicts = [...(spec.conflicts ?? []), ...(spec.idempotent ? ['idempotency_mismatch'] : [])];
  return {
    [spec.creates ? 201 : content ? 200 : 204]: { description: 'Done', content },
    ...(conflicts.length > 0 && { 409: refusal(`A rule forbids it: ${conflicts.join(', ')}`) }),
    default: refusal('Refused'),
  };
}

function operationOf(key: string, spec: RouteSpec): RouteConfig {
  const { method, path } = splitRouteKey(key);
  const segments = path.split('/').slice(1);
  const params = segments.filter((part) => part.startsWith(':')).map((part) => part.slice(1));
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    tags: segments.slice(0, 1),
    summary: spec.summary,
    description: describeAccess(spec.access),
    security: spec.access === 'public' ? [] : [{ accessToken: [] }],
    request: {
      params: z.object(Object.fromEntries(params.map((name) => [name, name === 'id' ? id : z.string()]))),
      query: spec.query as z.ZodObject | undefined,
      headers: spec.idempotent && z.object({ 'Idempotency-Key': z.string().optional() }),
      body: bodyOf(spec),
    },
    responses: responsesOf(spec),
  };
}

/** Every route of a live server, described from the same table that routes and validates it. */
export function openApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const [key, spec] of Object.entries<RouteSpec>(routes)) registry.registerPath(operationOf(key, spec));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Roadside Mechanic Dispatch', version },
  });
}
