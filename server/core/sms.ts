export interface TextMessage {
  to: string;
  /** Indian gateways deliver only registered templates, so each text names its own. */
  template: string;
  text: string;
}

export interface SmsSender {
  /** Rejects when the gateway did not take the message. */
  send: (message: TextMessage) => Promise<void>;
}
