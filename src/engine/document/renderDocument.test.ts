import { drawingPalette } from '@/lib/palette';

import { buildFittingGuide } from '../fitting/fittingGuide';
import { planSystem } from '../planSystem';
import type { Project } from '../project/project.schema';
import {
  budgetWeekender,
  premiumOffGrid,
  topSpecInduction,
  vanWithRedRun,
} from '../schematic/testing/sampleVans';
import { buildAppliance, buildProject } from '../testing/buildProject';
import { testCatalogue } from '../testing/testCatalogue';
import { renderDocument } from './renderDocument';

function renderProject(project: Project) {
  const plan = planSystem(project, testCatalogue);
  return {
    plan,
    markup: renderDocument({ project, plan, catalogue: testCatalogue, palette: drawingPalette }),
  };
}

function countOccurrences(markup: string, text: string) {
  return markup.split(text).length - 1;
}

describe('renderDocument', () => {
  it('has the summary, the sheets, the tables, the guide and the labels in order', () => {
    const { markup } = renderProject(budgetWeekender);

    expect([...markup.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, heading]) => heading)).toEqual([
      'Your system',
      'Before you start',
      'The diagram, sheet by sheet',
      'S1 · Battery and chassis bond',
      'S2 · Fuse box',
      'S3 · Solar and alternator charging',
      'S4 · Hookup',
      'Cables',
      'Fuses',
      'Parts',
      'Fitting steps',
      'Settings',
      'Cable labels',
    ]);
  });

  it('escapes markup in every name that the builder types', () => {
    const name = '</text></svg><script>alert("&")</script>';
    const battery = {
      source: 'custom',
      name,
      qty: 1,
      capacityAh: 100,
      maxDischargeA: 100,
      maxChargeA: 50,
      selfHeating: false,
      terminalStud: 'M8',
    } as const;

    const { markup } = renderProject(
      buildProject({
        name,
        vanModel: name,
        appliances: [buildAppliance({ name })],
        partChoices: { battery },
      }),
    );

    expect(markup).not.toContain('<script');
    expect(markup).toContain('<h1>&lt;/text&gt;&lt;/svg&gt;&lt;script&gt;alert(&quot;&amp;&quot;)');
  });

  it('states the plan’s errors before anything else', () => {
    const { markup } = renderProject(vanWithRedRun);

    expect(markup.split('<h2>')[0]).toMatch(/Fix before you build:.*Shorten this run/s);
  });

  it('states that the plan is not a certificate', () => {
    expect(renderProject(budgetWeekender).markup).toContain('This plan is not a certificate.');
  });

  it('lists the 230 V appliances, which the diagram omits', () => {
    const kettle = buildAppliance({ name: 'Kettle', kind: 'AC', watts: 2000, hookupOnly: true });

    const { markup } = renderProject(buildProject({ appliances: [kettle] }));

    expect(markup).toContain('Kettle, 2,000 W, hookup only');
  });

  it('marks a panel’s own lead as ready-made in the cable table', () => {
    const { plan, markup } = renderProject(topSpecInduction);
    const { label } = plan.cables.find((cable) => cable.supplied && cable.conductorType === 'pv')!;

    const rows = markup.split('<h2>Cables')[1]!.split('</tr>');

    expect(rows.find((row) => row.includes(`>${label}<`))).toContain('Ready-made');
  });

  it('has a label for each end of each parallel conductor', () => {
    const { plan, markup } = renderProject(topSpecInduction);
    const { label, conductorCount } = plan.cables.find(({ id }) => id === 'inverter:positive')!;

    const labelCount = countOccurrences(markup.split('<h2>Cable labels')[1]!, `>${label}<`);

    expect([conductorCount, labelCount]).toEqual([2, 4]);
  });

  it.each([budgetWeekender, premiumOffGrid, topSpecInduction])(
    'has a checkbox for each fitting step of $name',
    (project) => {
      const { plan, markup } = renderProject(project);

      expect(countOccurrences(markup, 'class="checkbox"')).toBe(
        buildFittingGuide(project, plan).steps.length,
      );
    },
  );

  it('loads no external resource, so that it prints offline', () => {
    expect(renderProject(topSpecInduction).markup).not.toMatch(/\b(src|href)=|url\(/);
  });
});
