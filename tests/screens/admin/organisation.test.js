import {screen} from '@testing-library/react-native';
import {getRequestBodies, openAdminTile} from '../../support/adminMenu';
import {buildOrganisation} from '../../support/builders';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {replyWithError} from '../../support/replies';

const organisation = buildOrganisation({
  language: 'en',
  consentText: 'I agree.',
});

function openOrganisation(handlers) {
  return openAdminTile('Organisation', {
    'GET /organisation': () => organisation,
    'GET /organisation/time-zones': () => ({
      names: ['America/Sao_Paulo', 'UTC'],
    }),
    'PATCH /organisation': ({body}) => ({...organisation, ...body}),
    ...handlers,
  });
}

test('a time zone is picked from the list of the server', async () => {
  const {server} = await openOrganisation();

  await pressButton(/^Time zone/);
  await pressControl('radio', /^Sao Paulo/);
  await pressButton('Save');

  expect(getRequestBodies(server, 'PATCH /organisation')).toEqual([
    {timeZone: 'America/Sao_Paulo'},
  ]);
});

test('the consent text cannot be blank', async () => {
  await openOrganisation();

  await enterText('Consent to face matching', ' ');
  await pressButton('Save');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

test('a failed load can be tried again', async () => {
  const {server} = await openOrganisation({
    'GET /organisation/time-zones': () => replyWithError(500, 'internal_error'),
  });
  await screen.findByText('That didn’t load');

  server.on('GET /organisation/time-zones', () => ({names: ['UTC']}));
  await pressButton('Try again');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    organisation.name,
  );
});
