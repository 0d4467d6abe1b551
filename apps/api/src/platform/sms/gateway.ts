export interface Sms {
  to: string;
  /** The template's name, which an Indian carrier needs a registered id for. */
  template: string;
  text: string;
}

export interface SmsGateway {
  /** Rejects if the gateway did not take the message. */
  send(sms: Sms): Promise<void>;
}

export const standInGateway: SmsGateway = { send: () => Promise.resolve() };
