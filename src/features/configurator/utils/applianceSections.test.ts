import { editAppliance, listAppliances } from '@/engine/appliances/applianceEdits';
import {
  buildAppliance,
  buildProject,
  buildStandardAppliance,
} from '@/engine/testing/buildProject';

import {
  type ApplianceSection,
  buildApplianceSections,
  createArrangement,
} from './applianceSections';

const project = buildProject({
  appliances: [
    buildStandardAppliance('roofFan'),
    buildAppliance({ id: 'older' }),
    buildAppliance({ id: 'newer' }),
  ],
});
const appliances = listAppliances(project);
const arrangement = createArrangement(appliances, 'all');

function listIds(sections: ApplianceSection[]) {
  return sections.flatMap(({ data }) => data.map(({ id }) => id));
}

describe('buildApplianceSections', () => {
  it('lists every appliance once', () => {
    const ids = listIds(buildApplianceSections(appliances, arrangement));

    expect(ids.sort()).toEqual(appliances.map(({ id }) => id).sort());
  });

  it('starts with custom appliances, newest first, then enabled ones', () => {
    const sections = buildApplianceSections(appliances, arrangement);

    expect(listIds(sections.slice(0, 1))).toEqual(['newer', 'older', 'roofFan']);
  });

  it('keeps the order after a toggle', () => {
    const toggled = listAppliances(editAppliance(project, 'toaster', { enabled: true }));

    expect(listIds(buildApplianceSections(toggled, arrangement))).toEqual(
      listIds(buildApplianceSections(appliances, arrangement)),
    );
  });

  it('lists only the filtered group', () => {
    const sections = buildApplianceSections(appliances, createArrangement(appliances, 'custom'));

    expect(listIds(sections)).toEqual(['newer', 'older']);
  });
});
