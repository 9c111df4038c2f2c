import { z } from 'zod';

import { findStandardAppliance } from '@/engine/appliances/standardAppliances';
import type { Appliance } from '@/engine/project/appliance.schema';
import { projectSchema, type Project } from '@/engine/project/project.schema';

const MAX_REPORTED_ISSUE_COUNT = 20;

const identifiedSchema = z.object({ id: z.string() });

const applianceRecordsSchema = z.looseObject({ appliances: z.array(z.looseObject({})) });

/** A listed appliance is enabled, and identified by its index, unless it says otherwise. */
function addApplianceDefaults(input: unknown): unknown {
  const { data } = applianceRecordsSchema.safeParse(input);
  if (!data) return input;
  const appliances = data.appliances.map((appliance, index) => ({
    id: `appliances[${index}]`,
    enabled: true,
    ...appliance,
  }));
  return { ...data, appliances };
}

/** A standard appliance keeps its maker's start-up current and fuse when the input omits them. */
function addMakerFigures(appliance: Appliance): Appliance {
  const standard = appliance.custom ? undefined : findStandardAppliance(appliance.id);
  return {
    ...appliance,
    circuitCurrentA: appliance.circuitCurrentA ?? standard?.circuitCurrentA ?? null,
    circuitFuseA: appliance.circuitFuseA ?? standard?.circuitFuseA ?? null,
  };
}

function describeIssues(input: unknown, index: number, error: z.ZodError): string[] {
  const id = identifiedSchema.safeParse(input).data?.id;
  const projectLabel = `projects[${index}]${id ? ` (id ${JSON.stringify(id)})` : ''}`;
  return error.issues.map(({ path, message }) =>
    [projectLabel, z.core.toDotPath(path), message].filter(Boolean).join(': '),
  );
}

/** Validates every project. The error has one line per issue, which names its project and field. */
export function parseProjects(input: unknown): Project[] {
  if (!Array.isArray(input)) throw new Error('the top-level value must be an array of projects');
  const projects: Project[] = [];
  const issues: string[] = [];
  input.forEach((projectInput, index) => {
    const { data, error } = projectSchema.safeParse(addApplianceDefaults(projectInput));
    if (error)
      issues.push(...describeIssues(projectInput, index, error).slice(0, MAX_REPORTED_ISSUE_COUNT));
    else projects.push({ ...data, appliances: data.appliances.map(addMakerFigures) });
  });
  if (issues.length > 0) throw new Error(issues.slice(0, MAX_REPORTED_ISSUE_COUNT).join('\n'));
  return projects;
}
