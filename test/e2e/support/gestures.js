import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';

export const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** For a row, whose accessible name goes on after its title. */
export const startingWith = (title) => new RegExp(`^${escaped(title)}(?![\\w-])`);

/** What a person can do and see on any screen. Controls are found by role and name. */
export const gesturesOn = (page) => {
  // A dialog or sheet covers what lies under it, and is the last in the document.
  const control = (role, name) => page.getByRole(role, {name, exact: true}).last();
  const input = (label) =>
    page
      .getByLabel(label, {exact: true})
      .and(page.locator('input, textarea'))
      .filter({visible: true})
      .last();
  const text = (words) => page.getByText(words, {exact: true}).filter({visible: true});
  const tap = (name, role = 'button') => control(role, name).click();

  return {
    control,
    input,
    text,
    tap,
    tapRow: (title) => tap(startingWith(title)),
    back: () => tap('Back'),
    see: (words) => expect(text(words).last()).toBeVisible(),
    seeNoDialog: () => expect(page.getByRole('dialog')).toHaveCount(0),

    fill: async (values) => {
      for (const [label, value] of Object.entries(values)) await input(label).fill(String(value));
    },

    /** Waits until each `Figure` or `DetailRow` shows its value. */
    seeFigures: async (values) => {
      for (const [label, value] of Object.entries(values)) {
        await expect(control('group', label).locator('> :last-child')).toHaveText(value);
      }
    },

    /** Opens the picker of that label, searches if asked to, and takes an option. */
    choose: async (label, option, {role = 'radio', search} = {}) => {
      await tap(new RegExp(`^${escaped(label)}: `));
      if (search) await page.getByRole('dialog').last().getByRole('textbox').fill(search);
      await tap(typeof option === 'string' ? startingWith(option) : option, role);
    },

    /** Presses a button that opens the file picker. `file` is a path, or `{name, content}`. */
    pickFile: async (button, file) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
      const {name, content} = file;
      await chooser.setFiles(name ? {name, mimeType: '', buffer: Buffer.from(content)} : file);
    },

    /** Presses a button that opens the share sheet, and resolves to `{name, bytes}`. */
    takeFile: async (button) => {
      const [download] = await Promise.all([page.waitForEvent('download'), tap(button)]);
      return {name: download.suggestedFilename(), bytes: await readFile(await download.path())};
    },
  };
};
