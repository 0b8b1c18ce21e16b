import axios from 'axios';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { ServerInfo } from './server';
import { waitUntil } from './waitUntil';

interface CaughtMail {
  id: string;
  to: { address: string }[];
  text: string;
}

function extractCode(text: string): string {
  const code = /\?code=([\w-]+)/.exec(text)?.[1];
  if (!code) throw new Error(`Expected a link with a code parameter in: ${text}`);
  return code;
}

/** Runs `mizan-server invite-owner` and returns the invitation's one-time code. */
export async function inviteOwner(server: ServerInfo, email: string): Promise<string> {
  const { stdout } = await promisify(execFile)(server.binaryPath, ['invite-owner', email], {
    env: { ...process.env, ...server.environment },
  });
  return extractCode(stdout);
}

/** Waits for a mail to `email`, removes it from the mail catcher and returns its one-time code. */
export async function readMailedCode(server: ServerInfo, email: string): Promise<string> {
  const mailApi = axios.create({ baseURL: `${server.mailCatcherUrl}/api`, proxy: false });
  const mail = await waitUntil(`a mail to ${email} arrives`, async () => {
    const { data: mails } = await mailApi.get<CaughtMail[]>('/email');
    return mails.find(({ to }) => to.some(({ address }) => address === email));
  });
  await mailApi.delete(`/email/${mail.id}`);
  return extractCode(mail.text);
}
