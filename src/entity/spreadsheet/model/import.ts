import type { ApiSchemas } from '~/shared/api';

export type ImportPreview = ApiSchemas['ImportPreview'];
export type ImportProblem = ApiSchemas['ImportProblem'];
export type ImportAccount = ApiSchemas['ImportAccount'];
export type ImportResult = ApiSchemas['ImportResult'];

export const MAX_IMPORT_MEBIBYTES = 10;
