import { HttpStatusCode } from 'axios';

import { type Project, projectSchema } from '@/engine/project/project.schema';
import { ApiError } from '@/lib/apiError';
import type { ProjectListResponse, ProjectRequest, ProjectResponse } from '@/lib/generated/api';
import { httpClient } from '@/lib/httpClient';

import type { Revision } from '../records/projectRecord.schema';
import { useSyncStore } from '../syncStore';
import { buildPlanFields, EMPTY_PLAN_FIELDS, type PlanFields } from './buildPlanFields';
import {
  type ProjectApi,
  type ServerState,
  UNREADABLE_COPY_CODE,
  type WriteResult,
} from './projectApi';

/** Statuses that say nothing about the project, so that the same write can succeed later. */
const RETRYABLE_STATUSES: (number | null)[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

const INVALID_BODY_CODES = ['body_too_large', 'validation_failed'];

function getProjectPath(projectId: string): string {
  return `/projects/${encodeURIComponent(projectId)}`;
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

function convertConflict(response: ProjectResponse): WriteResult {
  if (projectSchema.safeParse(response).success) {
    return { status: 'conflict', serverCopy: parseServerCopy(response) };
  }
  const message = `Version ${response.version} of project ${response.id} is invalid`;
  return { status: 'rejected', rejection: { code: UNREADABLE_COPY_CODE, message } };
}

function convertWriteError(error: unknown): WriteResult {
  if (!(error instanceof ApiError) || isRetryable(error)) {
    throw error;
  }
  if (error.code === 'version_conflict') {
    return convertConflict(error.body.project as ProjectResponse);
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
        useSyncStore.setState({ hasUnreadableCopy: true });
        return [];
      }
    });
  }

  /** An engine error must not keep the builder's inputs from syncing. */
  function tryBuildPlanFields(project: Project): PlanFields {
    try {
      return buildPlanFields(project);
    } catch (cause) {
      reportError(new Error(`Failed to plan project ${project.id}`, { cause }));
      return EMPTY_PLAN_FIELDS;
    }
  }

  async function sendProject(projectId: string, body: ProjectRequest): Promise<WriteResult> {
    try {
      const { data } = await httpClient.put<ProjectResponse>(getProjectPath(projectId), body, {
        headers,
      });
      return { status: 'accepted', serverCopy: parseServerCopy(data) };
    } catch (error) {
      return convertWriteError(error);
    }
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

    async putProject({ project, ...write }, baseVersion): Promise<WriteResult> {
      const body = { ...project, ...write, baseVersion };
      const result = await sendProject(project.id, { ...body, ...tryBuildPlanFields(project) });
      // A valid project's plan can exceed the request limits. The builder's inputs must still sync.
      const mayBePlanFault =
        result.status === 'rejected' && INVALID_BODY_CODES.includes(result.rejection.code);
      return mayBePlanFault ? sendProject(project.id, { ...body, ...EMPTY_PLAN_FIELDS }) : result;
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
