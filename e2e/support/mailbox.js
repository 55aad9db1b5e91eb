import {expect} from '@playwright/test';
import {stack} from './stack';

const MAILBOX_API_URL = `${stack.urls.mailbox}/api/v1`;

async function fetchJson(path) {
  return (await fetch(`${MAILBOX_API_URL}${path}`)).json();
}

export async function clearMailbox() {
  await fetch(`${MAILBOX_API_URL}/messages`, {method: 'DELETE'});
}

/** Waits for the next message to `email`, deletes it and returns its code. */
export async function takeSignInCode(email) {
  const searchPath = `/search?query=${encodeURIComponent(`to:${email}`)}`;
  let messages;
  await expect(async () => {
    ({messages} = await fetchJson(searchPath));
    expect(messages, `messages to ${email}`).not.toHaveLength(0);
  }).toPass({intervals: [100], timeout: 60_000});
  const {Text} = await fetchJson(`/message/${messages[0].ID}`);
  await fetch(`${MAILBOX_API_URL}${searchPath}`, {method: 'DELETE'});
  return Text.match(/\b\d{6}\b/)[0];
}
