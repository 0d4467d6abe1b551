import type { Channel } from '@rural-cargo/shared';
import type { Notification } from '@rural-cargo/shared/wire';
import { getUser } from '../auth/users.service';
import type { Context } from '../platform/context';
import { emitToUsers } from '../platform/realtime';
import { SmsRefused } from '../platform/sms/gateway';
import { templateName } from '../platform/sms/templates';
import { recordDelivery, toNotification, type NotificationRow } from './notifications.sql';

interface Notifier {
  send(userId: string | null, text: string, channel: Channel): Promise<Notification['status']>;
}

/** Delivers one row of the outbox: a push as a toast, an SMS through the gateway. */
export class RowNotifier implements Notifier {
  /** After a failure, whether a later try could do better. */
  worthRetrying = false;

  constructor(
    private readonly ctx: Context,
    private readonly row: NotificationRow,
  ) {}

  async send(
    userId: string | null,
    text: string,
    channel: Channel,
  ): Promise<Notification['status']> {
    const { ctx, row } = this;
    if (channel === 'push' && userId) {
      emitToUsers(ctx.realtime, [userId], 'notification:new', {
        ...toNotification(row, userId),
        text,
      });
      return 'sent';
    }
    const failure = await this.text(userId, text).then(
      () => null,
      (err: Error) => {
        ctx.log.warn({ err, kind: row.kind }, 'SMS not sent');
        this.worthRetrying = !(err instanceof SmsRefused);
        return err.message;
      },
    );
    await recordDelivery(ctx.db, row.id, failure);
    return failure === null ? 'sent' : 'failed';
  }

  private async text(userId: string | null, text: string): Promise<void> {
    const { phone } = userId ? await getUser(this.ctx, userId) : this.row;
    if (!phone) throw new SmsRefused('The account has been erased.');
    const template = templateName(this.row.kind, this.row.language);
    await this.ctx.sms.send({ to: phone, template, text });
  }
}
