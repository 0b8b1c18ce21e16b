import { createOpenApiHttp } from 'openapi-msw';
import type { paths } from '~/shared/api/schema';

export const FAKE_API_URL = 'http://fake-api.test';

/** Defines request handlers whose paths, bodies and responses are checked against the schema. */
export const http = createOpenApiHttp<paths>({ baseUrl: FAKE_API_URL });
