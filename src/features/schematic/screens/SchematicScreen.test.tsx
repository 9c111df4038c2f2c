import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg, { Text as SvgText } from 'react-native-svg';

import { planSystem } from '@/engine/planSystem';
import { customBatterySchema } from '@/engine/project/partChoice.schema';
import type { Project } from '@/engine/project/project.schema';
import { locateSelection } from '@/engine/schematic/hitTest';
import { layoutSchematic } from '@/engine/schematic/layoutSchematic';
import { vanWithRedRun } from '@/engine/schematic/testing/sampleVans';
import {
  buildAppliance,
  buildProject,
  buildStandardAppliance,
} from '@/engine/testing/buildProject';
import { testCatalogue } from '@/engine/testing/testCatalogue';
import { seedProjects } from '@/stores/testing/seedStores';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

import { getOpeningCamera } from '../utils/camera';

const ANDROID_MAX_SVG_SIDE_DP = 1700;
const VIEWPORT = { width: 390, height: 600 };
const HEATER_CABLE_ID = 'appliance:dieselHeater:positive';

const lockedProject = buildProject({ appliances: [buildStandardAppliance('dieselHeater')] });
const unlockedProject = { ...lockedProject, schematicUnlocked: true };

async function renderSchematic(project: Project, cableId?: string) {
  seedProjects(project);
  const app = await renderApp('Schematic', { projectId: project.id, cableId });
  await act(async () =>
    fireEvent(screen.getByTestId('diagram-canvas'), 'layout', {
      nativeEvent: { layout: VIEWPORT },
    }),
  );
  return app;
}

async function tapNode(project: Project, id: string) {
  const schematic = layoutSchematic(planSystem(project, testCatalogue));
  const { x, y } = locateSelection(schematic, { kind: 'node', id })!;
  const camera = getOpeningCamera(schematic, VIEWPORT);
  const position = { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('diagram-tap'), [{ state: State.ACTIVE, ...position }]),
  );
}

describe('locked schematic', () => {
  it('shows the cable count over a preview', async () => {
    await renderSchematic(lockedProject);

    expect(screen.getByRole('heading', { name: /^\d+ cables, worked out$/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Blurred preview of your wiring diagram')).toBeOnTheScreen();
  });

  it('renders no length, gauge or fuse value, even with a cableId', async () => {
    await renderSchematic(lockedProject, HEATER_CABLE_ID);

    const valueTexts = screen.queryAllByText(/\d (m|mm|A)\b/, { includeHiddenElements: true });
    expect(screen.UNSAFE_queryAllByType(SvgText).length).toBe(0);
    expect(valueTexts.map(({ props }) => props.children)).toEqual([]);
  });

  it('leads to the shopping list', async () => {
    const { navigation } = await renderSchematic(lockedProject);

    await pressButton('Go to shopping list');

    expect(navigation.getCurrentRoute()?.name).toBe('ShoppingList');
  });
});

describe('diagram', () => {
  it('keeps every SVG below the size that crashes Android after zooming in', async () => {
    await renderSchematic(unlockedProject);

    await pressButton('Zoom in');

    const sides = screen
      .UNSAFE_getAllByType(Svg)
      .flatMap(({ props }) => [props.width, props.height]);
    expect(Math.max(...sides.filter(Number.isFinite))).toBeLessThan(ANDROID_MAX_SVG_SIDE_DP);
  });

  it('mounts no text in the overview of a sheet with 150 appliances', async () => {
    const appliances = Array.from({ length: 150 }, (_, index) =>
      buildAppliance({ id: `light${index}`, watts: 5, hoursPerDay: 1 }),
    );

    await renderSchematic({ ...unlockedProject, appliances });

    const overview = screen.UNSAFE_getAllByType(Svg).find(({ props }) => props.width === 1100)!;
    expect(overview.findAllByType(SvgText).length).toBe(0);
  });

  it('shows the details of the cable that cableId names', async () => {
    await renderSchematic(unlockedProject, HEATER_CABLE_ID);

    expect(
      screen.getByRole('heading', { name: 'Fuse box to diesel heater (2 kW)' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('4 mm²')).toBeOnTheScreen();
    expect(screen.getByText(/20 A blade\. Fuse box, way 1\./)).toBeOnTheScreen();
    expect(screen.getByText(/would lose more than 3% of the voltage/)).toBeOnTheScreen();
  });

  it('shows another brand’s name and the connections of a tapped battery', async () => {
    const battery = customBatterySchema.parse({
      source: 'custom',
      name: 'Acme 105',
      capacityAh: 105,
      maxDischargeA: 100,
      maxChargeA: 100,
    });
    const project = { ...unlockedProject, partChoices: { battery } };
    await renderSchematic(project);

    await tapNode(project, 'battery1');

    expect(await screen.findByText('Acme 105')).toBeOnTheScreen();
    expect(screen.getByText('“−” to shunt')).toBeOnTheScreen();
  });

  it('ignores a cableId that the plan does not have', async () => {
    await renderSchematic(unlockedProject, 'constructor');

    expect(screen.queryByRole('button', { name: 'Close details' })).toBeNull();
  });

  it('states the remedy for a run that no size fits', async () => {
    await renderSchematic(
      { ...vanWithRedRun, schematicUnlocked: true },
      'appliance:winch:positive',
    );

    expect(screen.getByText(/Shorten this run to 11.4 m or less/)).toBeOnTheScreen();
  });

  it('warns that the plan has errors', async () => {
    await renderSchematic({ ...vanWithRedRun, schematicUnlocked: true });

    expect(screen.getByText('1 problem to fix before you build')).toBeOnTheScreen();
  });

  it('opens the length form for the selected cable’s run', async () => {
    const { navigation } = await renderSchematic(unlockedProject, HEATER_CABLE_ID);

    await pressButton(/^Edit the length of/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CableLength',
      params: { runId: 'appliance:dieselHeater' },
    });
  });
});

describe('cable table', () => {
  it('opens a row’s cable in the diagram', async () => {
    await renderSchematic(unlockedProject);
    await pressControl('radio', 'Cables');

    await pressButton(/^W1, positive, Battery to isolator, 0.5 m, \d+ mm², \d+ A fuse$/);

    expect(screen.getByRole('radio', { name: 'Diagram' })).toBeChecked();
    expect(screen.getByRole('heading', { name: 'Battery to isolator' })).toBeOnTheScreen();
  });

  it('opens the length form from a row', async () => {
    const { navigation } = await renderSchematic(unlockedProject);
    await pressControl('radio', 'Cables');

    await pressButton('Edit the length of W1, 0.5 m');

    expect(navigation.getCurrentRoute()?.name).toBe('CableLength');
  });
});

describe('actions', () => {
  it('shares the PDF while offline', async () => {
    onlineManager.setOnline(false);
    const { services } = await renderSchematic(unlockedProject);

    await pressButton('Export PDF');

    await waitFor(() =>
      expect(services.sharing.sharePdf).toHaveBeenCalledWith({
        title: 'Highlands tourer wiring plan',
        html: expect.stringContaining('<h1>Highlands tourer</h1>'),
        pageFormat: { width: 595, height: 842, margin: 26 },
      }),
    );
  });

  it('shows a message when the export fails', async () => {
    const { services } = await renderSchematic(unlockedProject);
    jest.mocked(services.sharing.sharePdf).mockRejectedValue(new Error('disk full'));

    await pressButton('Export PDF');

    expect(
      await screen.findByText('We couldn’t make the PDF. Please try again.'),
    ).toBeOnTheScreen();
  });

  it('opens a kit-only checkout', async () => {
    const { navigation } = await renderSchematic(unlockedProject);

    await pressButton('Order the kit');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Checkout',
      params: { kitOnly: true },
    });
  });
});
