import type { Page } from '@playwright/test';

import type { Project } from '@/core/model/project';

import { seedProject } from './seedProject';
import { expect } from './test';

/** The titles of the cards that are drawn, in reading order. */
export const cardTitles = (page: Page) => page.getByTestId('card-title').filter({ visible: true });

export const cardNamed = (page: Page, title: string) =>
  page.getByTestId('index-card').filter({ has: page.getByText(title, { exact: true }), visible: true });

export async function openBoard(page: Page, project: Project) {
  await seedProject(page, project);
  await page.goto(`/project/${project.id}/cards`);
  await expect(page.getByRole('heading', { name: 'Corkboard' })).toBeVisible();
}
