export interface Sms {
  to: string;
  /** The template's name, which an Indian carrier needs a registered id for. */
  template: string;
  text: string;
  /** Goes ahead of whatever the gateway has waiting. */
  urgent?: boolean;
}

export interface SmsGateway {
  /** Rejects if the gateway did not take the message. */
  send(sms: Sms): Promise<void>;
}

/** The gateway will never take this message, so trying again is useless. */
export class SmsRefused extends Error {}

export const standInGateway: SmsGateway = { send: () => Promise.resolve() };
