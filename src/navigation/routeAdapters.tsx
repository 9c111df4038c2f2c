import type { ComponentType, ReactElement } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { useUnfocusedDebounceMs } from '@/shared/hooks/useUnfocusedDebounceMs';
import { useProject } from '@/stores/projectStore';

import { MissingProjectScreen } from './MissingProjectScreen';
import type { ProjectParams } from './routeTypes';

type RouteComponent<Params> = (props: { route: { params: Params } }) => ReactElement;

/** Passes the route's params to `ScreenComponent` as props. */
export function withParams<Params extends object>(
  ScreenComponent: ComponentType<Params>,
): RouteComponent<Params> {
  return function ParamsRoute({ route }): ReactElement {
    return <ScreenComponent {...route.params} />;
  };
}

/** Passes the route's params and its project, which another device can delete at any time. */
export function withProject<Params extends object>(
  ScreenComponent: (props: Params & { project: Project }) => ReactElement | null,
): RouteComponent<Omit<Params, 'project'> & ProjectParams> {
  return function ProjectRoute({ route }): ReactElement {
    const project = useProject(route.params.projectId, useUnfocusedDebounceMs());
    if (!project) {
      return <MissingProjectScreen />;
    }
    return <ScreenComponent key={project.id} {...(route.params as Params)} project={project} />;
  };
}
