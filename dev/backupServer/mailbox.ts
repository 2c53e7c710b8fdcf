export type CodeListener = (email: string, code: string) => void;

export interface Mailbox {
  receiveCode: CodeListener;
  /** Throws if no code was mailed to `email`. */
  getLatestCode(email: string): string;
}

export function createMailbox(onCode?: CodeListener): Mailbox {
  const codesByEmail = new Map<string, string>();
  return {
    receiveCode(email, code) {
      codesByEmail.set(email, code);
      onCode?.(email, code);
    },

    getLatestCode(email) {
      const code = codesByEmail.get(email.trim().toLowerCase());
      if (!code) {
        throw new Error(`No code was mailed to ${email}`);
      }
      return code;
    },
  };
}
