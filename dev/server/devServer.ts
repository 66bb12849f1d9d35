import {
  createFeedProvider,
  parseConfig,
  startServer,
  type Environment,
  type RunningServer,
} from '@nowlane/server';
import { Router } from 'express';
import { createBillingRouter } from './billingRouter';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';
import { createFakeCalendar } from '../../test/fakes/fakeCalendar';
import { createFakeNotion } from '../../test/fakes/fakeNotion';
import { createCalendarControlRouter } from './calendarControl';
import { createIdentityRouter, startIdentityIssuer } from './identityIssuer';
import { startMailInbox, type MailInbox, type MailListener } from './mailInbox';
import { createNotionControlRouter } from './notionControl';

function createDevRouter(inbox: MailInbox): Router {
  return Router().get('/dev/mail', (request, response) => {
    response.json(inbox.listMail(String(request.query.to)));
  });
}

/** Starts the production server with a loopback mail inbox, the fake providers and the /dev routes. */
export async function startDevServer(
  environment: Environment,
  onMail?: MailListener,
): Promise<RunningServer> {
  const inbox = await startMailInbox(onMail);
  const identityIssuer = await startIdentityIssuer();
  async function closeFakes(): Promise<void> {
    await Promise.all([inbox.close(), identityIssuer.close()]);
  }

  try {
    const config = parseConfig({
      MAIL_FROM: 'Nowlane <hello@nowlane.test>',
      CREDENTIAL_KEY: 'not secret: for local development only',
      LOG_LEVEL: 'warn',
      ...identityIssuer.environment,
      ...environment,
      SMTP_URL: inbox.smtpUrl,
    });
    const calendarProvider = createFakeCalendar(createFeedProvider());
    const notionProvider = createFakeNotion();
    const server = await startServer(config, {
      identityEndpoints: identityIssuer.endpoints,
      receiptVerifier: fakeReceiptVerifier,
      calendarProvider,
      notionProvider,
      createExtraRouter: (context) =>
        createDevRouter(inbox)
          .use(createBillingRouter(context))
          .use(createCalendarControlRouter(calendarProvider))
          .use(createNotionControlRouter(notionProvider))
          .use(createIdentityRouter(identityIssuer)),
    });
    return { ...server, close: () => server.close().then(closeFakes) };
  } catch (error) {
    await closeFakes();
    throw error;
  }
}
