import { planSystem } from '../planSystem';
import { testCatalogue } from '../testing/testCatalogue';
import { findSelection, locateSelection } from './hitTest';
import { layoutSchematic } from './layoutSchematic';
import type { Selection } from './schematic.types';
import { topSpecInduction } from './testing/sampleVans';

const TAP_RADIUS = 22;
const plan = planSystem(topSpecInduction, testCatalogue);
const schematic = layoutSchematic(plan);

function getWireStart(wireId: string) {
  return schematic.wires.find(({ id }) => id === wireId)!.points[0]!;
}

describe('findSelection', () => {
  it('selects each cable at its label', () => {
    const selections = plan.cables.map(({ id }): Selection => ({ kind: 'cable', id }));

    const results = selections.map((selection) =>
      findSelection(schematic, locateSelection(schematic, selection)!, TAP_RADIUS),
    );

    expect(results).toEqual(selections);
  });

  it('selects a node at its centre', () => {
    const selection: Selection = { kind: 'node', id: 'battery4' };

    expect(findSelection(schematic, locateSelection(schematic, selection)!, TAP_RADIUS)).toEqual(
      selection,
    );
  });

  it('selects a wire from a point within the radius', () => {
    const { x, y } = getWireStart('main:negative');

    expect(findSelection(schematic, { x: x + 20, y: y - 100 }, TAP_RADIUS)).toEqual({
      kind: 'cable',
      id: 'main:negative',
    });
  });

  it('selects the BMS from its bolted joint', () => {
    const { x, y } = getWireStart('bms:positive');

    expect(findSelection(schematic, { x, y: y - 30 }, TAP_RADIUS)).toEqual({
      kind: 'node',
      id: 'bms',
    });
  });

  it('returns null for a point far from every element', () => {
    expect(findSelection(schematic, { x: 0, y: 0 }, TAP_RADIUS)).toBeNull();
  });
});
