import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on a free loopback port. It answers with `refusal`, such as 451, while that is set. */
export async function startMailServer() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({username, password}, _session, done) =>
      password === 'p@ss'
        ? done(null, {user: username})
        : done(new Error('Wrong password')),
    async onData(stream, {envelope}, done) {
      const mail = await simpleParser(stream);
      const responseCode = mailServer.refusal;
      if (responseCode) {
        mailServer.refused++;
        return done(Object.assign(new Error('Not now'), {responseCode}));
      }
      mails.push({
        ...mail,
        recipients: envelope.rcptTo.map(({address}) => address),
      });
      await mailServer.beforeAnswer?.();
      done();
    },
  });
  await new Promise(resolve => smtp.listen(0, '127.0.0.1', resolve));
  const mailServer = {
    url: `smtp://shop:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    refusal: 0,
    refused: 0,
    beforeAnswer: undefined,
    mailFor: email => mails.filter(mail => mail.recipients.includes(email)),
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
  return mailServer;
}
