import type { Project } from '@/engine/project/project.schema';
import type { Cable } from '@/engine/wiring/wiring.types';
import type { Cable as UploadedCable, ProjectRequest } from '@/lib/generated/api';

import { getCatalogue } from '../catalogueStore';
import { getCart, getPlan } from '../planCache';

export type PlanFields = Pick<ProjectRequest, 'sizing' | 'cables' | 'cartLines'>;

/** The server keeps a field that a write omits, and would price a kit from stale cables. */
export const EMPTY_PLAN_FIELDS: PlanFields = { sizing: null, cables: [], cartLines: [] };

function pickUploadedFields(cable: Cable): Required<UploadedCable> {
  return {
    id: cable.id,
    label: cable.label,
    fromNode: cable.fromNode,
    toNode: cable.toNode,
    fromName: cable.fromName,
    toName: cable.toName,
    conductorType: cable.conductorType,
    colour: cable.colour,
    lengthM: cable.lengthM,
    lengthSource: cable.lengthSource,
    currentA: cable.currentA,
    gaugeMm2: cable.gaugeMm2,
    conductorCount: cable.conductorCount,
    fuseA: cable.fuseA,
    status: cable.status,
    supplied: cable.supplied,
    fromTermination: cable.fromTermination,
    toTermination: cable.toTermination,
  };
}

/** The engine's results that accompany an uploaded project. The server prices kits from them. */
export function buildPlanFields(project: Project): PlanFields {
  const { sizing, cables } = getPlan(project, getCatalogue());
  const cartLines = getCart(project, getCatalogue()).lines.map(({ sku, qty }) => ({ sku, qty }));
  return { sizing, cables: cables.map(pickUploadedFields), cartLines };
}
