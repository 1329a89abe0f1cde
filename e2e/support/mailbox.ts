import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {expect} from '@playwright/test';

import {SERVER_ENVIRONMENT} from './environment';

interface Mail {
  recipients: string[];
  headers: Record<string, string>;
  body: string;
}

function listMails(): Mail[] {
  const directory = SERVER_ENVIRONMENT.MAILBOX_DIRECTORY;
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')));
}

/** Returns the first mail, other than a sign-up code, at the local SMTP server whose header `headerName` equals `value`. */
export async function waitForMail(headerName: string, value: string) {
  const findMail = () =>
    listMails().find(
      ({headers}) => headers[headerName] === value && !headers.Subject.startsWith('Confirm'),
    );
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

/** The code in the mail to `email` whose subject starts with `subject`. */
export async function waitForCode(email: string, subject: string) {
  const findMail = () =>
    listMails().find(({headers}) => headers.To === email && headers.Subject.startsWith(subject));
  await expect.poll(findMail).toBeDefined();
  return findMail().body.match(/Your code is (\d+)/)[1];
}
