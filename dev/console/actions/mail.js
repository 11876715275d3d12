import {EICAR} from '../../fakes/server/virusScanner.js';

const SNIPPET_LENGTH = 120;

function serializeMessage({raw, attachments, ...message}) {
  return {
    ...message,
    header: raw.toString('utf8', 0, raw.indexOf('\r\n\r\n')),
    attachments: attachments.map(attachment => ({
      ...attachment,
      content: attachment.content.toString('base64'),
    })),
  };
}

function serializeSummary({id, date, recipients, subject, code, text}) {
  return {
    id,
    date,
    recipients,
    subject,
    code,
    snippet: text.slice(0, SNIPPET_LENGTH),
  };
}

function toAttachment({isInfected, ...attachment}) {
  return isInfected
    ? {filename: attachment.filename, content: EICAR}
    : attachment;
}

export function registerActions(app, {externalMail}) {
  async function getMessage(id) {
    const message = (await externalMail.listMessages()).find(
      candidate => candidate.id === id,
    );
    if (!message) {
      throw Object.assign(new Error(`External message ${id} not found`), {
        statusCode: 404,
      });
    }
    return message;
  }

  app.get('/api/external-messages', async request => {
    const messages = await externalMail.listMessages(request.query.to);
    return {items: messages.map(serializeMessage)};
  });

  // Polled by the page, so it leaves out bodies and attachments.
  app.get('/api/external-summaries', async () => ({
    items: (await externalMail.listMessages()).map(serializeSummary),
  }));

  app.get('/api/external-messages/:id', async request =>
    serializeMessage(await getMessage(request.params.id)),
  );

  app.post('/api/external-messages/:id/reply', async request =>
    externalMail.sendReply(await getMessage(request.params.id), request.body),
  );

  app.post('/api/external-messages/:id/open', async request => {
    await externalMail.loadPixel(await getMessage(request.params.id));
    return {};
  });

  app.post('/api/external-messages/:id/bounce', async request => {
    await externalMail.sendDeliveryReport(
      await getMessage(request.params.id),
      request.body,
    );
    return {};
  });

  app.post('/api/inbound-messages', request =>
    externalMail.sendMessage({
      ...request.body,
      attachments: request.body.attachments?.map(toAttachment),
    }),
  );
}
