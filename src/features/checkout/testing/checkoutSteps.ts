import type { Project } from '@/engine/project/project.schema';
import { buildProject } from '@/engine/testing/buildProject';
import { seedProjects, seedSession } from '@/stores/testing/seedStores';
import { TEST_ADDRESS } from '@/testing/buildOrder';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

export function renderCheckout({
  kitOnly,
  ...overrides
}: Partial<Project> & { kitOnly?: boolean } = {}) {
  const project = buildProject(overrides);
  seedProjects(project);
  seedSession();
  return renderApp('Checkout', { projectId: project.id, kitOnly });
}

export async function submitAddress(postcode = TEST_ADDRESS.postcode) {
  await fillField('Full name', TEST_ADDRESS.recipientName);
  await fillField('House and street', TEST_ADDRESS.line1);
  await fillField('Town or city', TEST_ADDRESS.city);
  await fillField('Postcode', postcode);
  await pressButton('Continue');
}

export async function renderReviewStep() {
  const app = await renderCheckout();
  await submitAddress();
  await pressButton('Review and pay');
  return app;
}
