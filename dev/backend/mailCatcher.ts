import { getPackageBinary } from './paths';
import { LOOPBACK_HOST } from './ports';
import { type Service, startService } from './service';

export interface MailCatcher extends Service {
  smtpUrl: string;
  webUrl: string;
}

export async function startMailCatcher(options: {
  smtpPort: number;
  webPort: number;
  mailDirectory: string;
}): Promise<MailCatcher> {
  const webUrl = `http://${LOOPBACK_HOST}:${options.webPort}`;
  const service = await startService({
    name: 'maildev',
    command: getPackageBinary('maildev'),
    args: [
      `--ip=${LOOPBACK_HOST}`,
      `--web-ip=${LOOPBACK_HOST}`,
      `--smtp=${options.smtpPort}`,
      `--web=${options.webPort}`,
      `--mail-directory=${options.mailDirectory}`,
      '--silent',
    ],
    healthUrl: `${webUrl}/api/healthz`,
  });
  return { ...service, smtpUrl: `smtp://${LOOPBACK_HOST}:${options.smtpPort}`, webUrl };
}
