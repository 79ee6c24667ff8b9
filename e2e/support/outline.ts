import type { Page } from '@playwright/test';

import type { Project } from '@/core/model/project';

import { seedProject } from './seedProject';
import { chooseFromMenu, expect } from './test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true, level: 1 });
export const goBack = (page: Page) => button(page, 'Back').click();

/** Stores a project and opens one of its screens. */
export async function openScreen(page: Page, project: Project, path = '') {
  await seedProject(page, project);
  await page.goto(`/project/${project.id}${path}`);
}

/** The part of a list's row that opens it. */
export const row = (page: Page, title: string) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

export const actOn = (page: Page, title: string, action: string) =>
  chooseFromMenu(page, action, `Actions for ${title}`);

/** The titles of a list's rows, from the top of the screen down. */
export async function expectRows(page: Page, titles: string[]) {
  const shown = () =>
    button(page, /^Actions for /).evaluateAll((menus) =>
      menus
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((menu) => menu.ariaLabel!.replace('Actions for ', '')),
    );
  await expect.poll(shown).toEqual(titles);
}

/** Types into the field that a sheet or a rename has focused, and presses Return. */
export async function answer(page: Page, label: string, text: string) {
  const input = field(page, label).and(page.locator(':focus'));
  await input.fill(text);
  await input.press('Enter');
}
