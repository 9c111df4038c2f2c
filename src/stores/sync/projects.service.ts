import { HttpStatusCode } from 'axios';

import { projectSchema } from '@/engine/project/project.schema';
import { ApiError } from '@/lib/apiError';
import type { ProjectListResponse, ProjectRequest, ProjectResponse } from '@/lib/generated/api';
import { httpClient } from '@/lib/httpClient';

import { getCatalogue } from '../catalogueStore';
import { getCart, getPlan } from '../planCache';
import type { PendingWrite, Revision } from '../records/projectRecord.schema';
import type { ProjectApi, ServerState, WriteResult } from './projectApi';

/** Statuses that say nothing about the project, so that the same write can succeed later. */
const RETRYABLE_STATUSES: (number | null)[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

function getProjectPath(projectId: string): string {
  return `/projects/${encodeURIComponent(projectId)}`;
}

function buildRequestBody(
  { project, ...write }: PendingWrite,
  baseVersion: number,
): ProjectRequest {
  const { sizing, cables } = getPlan(project, getCatalogue());
  const cartLines = getCart(project, getCatalogue()).lines.map(({ sku, qty }) => ({ sku, qty }));
  return { ...project, ...write, baseVersion, sizing, cables, cartLines };
}

function parseServerCopy(response: ProjectResponse): Revision {
  return {
    project: projectSchema.parse(response),
    version: response.version,
    updatedAt: new Date(response.updatedAt).toISOString(),
  };
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

function isRetryable({ isTransient, status, code }: ApiError): boolean {
  // An unexpected response comes from a proxy or a captive portal, not from the API.
  return isTransient || RETRYABLE_STATUSES.includes(status) || code === 'unexpectedResponse';
}

function convertWriteError(error: unknown): WriteResult {
  if (!(error instanceof ApiError) || isRetryable(error)) {
    throw error;
  }
  if (error.code === 'version_conflict') {
    return {
      status: 'conflict',
      serverCopy: parseServerCopy(error.body.project as ProjectResponse),
    };
  }
  if (error.code === 'project_deleted') {
    return { status: 'deleted' };
  }
  return { status: 'rejected', rejection: { code: error.code, message: error.message } };
}

/** Binds `accessToken`, so that a queued request is never sent as a user who signed in later. */
export function createProjectApi(
  accessToken: string,
  reportError: (error: Error) => void,
): ProjectApi {
  const headers = { Authorization: `Bearer ${accessToken}` };

  /** A project that this build cannot read, such as one from a later release, blocks no others. */
  function parseReadableCopies(responses: ProjectResponse[]): Revision[] {
    return responses.flatMap((response) => {
      try {
        return [parseServerCopy(response)];
      } catch (cause) {
        reportError(new Error(`Downloaded project ${response.id} is invalid`, { cause }));
        return [];
      }
    });
  }

  return {
    async listProjects(): Promise<ServerState> {
      const { data } = await httpClient.get<ProjectListResponse>('/projects', { headers });
      const { items, deletedIds } = data;
      const knownIds = new Set([...items.map(({ id }) => id), ...deletedIds]);
      return { serverCopies: parseReadableCopies(items), deletedIds, knownIds };
    },

    async getProject(projectId): Promise<ServerState> {
      try {
        const { data } = await httpClient.get<ProjectResponse>(getProjectPath(projectId), {
          headers,
        });
        return { serverCopies: parseReadableCopies([data]), deletedIds: [] };
      } catch (error) {
        if (hasErrorCode(error, 'project_deleted')) {
          return { serverCopies: [], deletedIds: [projectId] };
        }
        throw error;
      }
    },

    async putProject(write, baseVersion): Promise<WriteResult> {
      const path = getProjectPath(write.project.id);
      const body = buildRequestBody(write, baseVersion);
      try {
        const { data } = await httpClient.put<ProjectResponse>(path, body, { headers });
        return { status: 'accepted', serverCopy: parseServerCopy(data) };
      } catch (error) {
        return convertWriteError(error);
      }
    },

    async deleteProject(projectId, baseVersion): Promise<WriteResult> {
      try {
        await httpClient.delete(getProjectPath(projectId), { headers, params: { baseVersion } });
        return { status: 'deleted' };
      } catch (error) {
        const isAbsent = hasErrorCode(error, 'not_found');
        return isAbsent ? { status: 'deleted' } : convertWriteError(error);
      }
    },
  };
}
