import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { planSystem } from '@/engine/planSystem';
import { buildCart } from '@/engine/pricing/cart';
import { buildProject } from '@/engine/testing/buildProject';
import { testCatalogue } from '@/engine/testing/testCatalogue';

import { createAccount } from './auth';
import { API_URL } from './environment';

const LONG_NAME = 'The very long Sprinter that we are building for the Hebrides';

/** Uploads a planned van, and returns the request for all of its parts and a kit. */
export async function prepareFullOrder(page: Page) {
  const account = await createAccount(page);
  const project = buildProject({ id: randomUUID(), name: LONG_NAME, cooking: 'induction' });
  const plan = planSystem(project, testCatalogue);
  await page.request.put(`${API_URL}/projects/${project.id}`, {
    headers: account.headers,
    data: { ...project, cables: plan.cables, version: 1 },
    failOnStatusCode: true,
  });
  const request = {
    projectId: project.id,
    lines: buildCart(project, plan, testCatalogue).lines.map(({ sku, qty }) => ({ sku, qty })),
    kitOption: 'madeToMeasure' as const,
  };
  return { account, request };
}
