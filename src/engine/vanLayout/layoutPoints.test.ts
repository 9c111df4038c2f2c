import { planSystem } from '../planSystem';
import { buildProject, buildStandardAppliance } from '../testing/buildProject';
import { testCatalogue } from '../testing/testCatalogue';
import { moveLayoutPoint } from './layoutEdits';
import { listLayoutPoints } from './layoutPoints';

it('lists the fixed points and each DC appliance, but no AC appliance', () => {
  const project = buildProject({
    appliances: [buildStandardAppliance('waterPump'), buildStandardAppliance('laptopMains')],
  });

  const points = listLayoutPoints(project, planSystem(project, testCatalogue).runs);

  expect(points.map(({ name }) => name).sort()).toEqual([
    'Batteries',
    'Hookup',
    'Roof entry',
    'Sockets',
    'Starter',
    'Water pump',
  ]);
});

it('clamps a position outside the floor plan to its edge', () => {
  const project = moveLayoutPoint(buildProject(), 'battery', { x: -0.4, y: 1.2 });

  expect(project.layoutPositions.battery).toEqual({ x: 0, y: 1 });
});
