import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

/** Starts an SMTP server on a loopback port, by default a free one. */
export async function startSmtpServer(requestedPort = 0) {
  /** The source of each received message, including the rejected ones. */
  const messages: string[] = [];
  const rejections: Error[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      text(stream).then((message) => {
        messages.push(message);
        callback(rejections.shift());
      }, callback);
    },
  });
  const listener = server.listen(requestedPort, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = z.object({ port: z.number() }).parse(listener.address());

  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    messages,
    rejectNextMessage: () => rejections.push(new Error('Try again later')),
    listHeaderValues: (name: string) =>
      messages.map((message) => message.match(new RegExp(`^${name}:\\s+(.*)`, 'im'))?.[1]),
    stopServer: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
