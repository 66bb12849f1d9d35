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
import { createCalendarControlRouter } from './calendarControl';
import { startMailInbox, type MailInbox, type MailListener } from './mailInbox';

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
  try {
    const config = parseConfig({
      MAIL_FROM: 'Nowlane <hello@nowlane.test>',
      CREDENTIAL_KEY: 'not secret: for local development only',
      LOG_LEVEL: 'warn',
      ...environment,
      SMTP_URL: inbox.smtpUrl,
    });
    const calendarProvider = createFakeCalendar(createFeedProvider());
    const server = await startServer(config, {
      receiptVerifier: fakeReceiptVerifier,
      calendarProvider,
      createExtraRouter: (context) =>
        createDevRouter(inbox)
          .use(createBillingRouter(context))
          .use(createCalendarControlRouter(calendarProvider)),
    });
    return { ...server, close: () => server.close().then(inbox.close) };
  } catch (error) {
    await inbox.close();
    throw error;
  }
}
