import {test as base, expect} from '@playwright/test';
import logins from '../../dev/seed/logins.json';
import {signInThroughApi} from './apiClient';
import {clearMailbox} from './mailbox';
import {resetSite} from './sites';

export const test = base.extend({
  // The data that a test starts from: 'empty', 'admin' or 'demo'.
  site: ['admin', {option: true}],

  freshSite: [
    async ({site}, use) => {
      resetSite(site);
      await clearMailbox();
      await use(site);
    },
    {auto: true},
  ],

  // An API client that is signed in as the administrator.
  async admin({freshSite}, use) {
    expect(freshSite, 'a site with an administrator').not.toBe('empty');
    await use(await signInThroughApi(logins.admin.email));
  },

  async page({page}, use) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await use(page);
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },
});

export {expect, logins};
