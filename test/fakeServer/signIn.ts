import { randomInt, randomUUID } from 'node:crypto';

import { isPlausibleEmail, normalizeEmail } from '../../src/domain/account';
import { replyWithError, replyWithJson, type Reply } from './reply';

const MAX_CODES_PER_ADDRESS = 5;
const MAX_FAILURES_PER_CODE = 5;

/** Codes and accounts. No time passes: a code ends only by use, and the send limit never lifts. */
export class FakeSignIn {
  readonly emailsByToken = new Map<string, string>();
  private readonly userIdsByEmail = new Map<string, string>();
  private readonly sendCountsByEmail = new Map<string, number>();
  private readonly codesByEmail = new Map<string, { code: string; failureCount: number }>();

  requestCode(input: string): Reply {
    const email = normalizeEmail(input);
    if (!isPlausibleEmail(email)) return replyWithError(400, 'invalid_email');
    const sendCount = this.sendCountsByEmail.get(email) ?? 0;
    if (sendCount === MAX_CODES_PER_ADDRESS) {
      return replyWithError(429, 'rate_limited', { 'retry-after': '3600' });
    }
    this.sendCountsByEmail.set(email, sendCount + 1);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    this.codesByEmail.set(email, { code, failureCount: 0 });
    return { status: 204 };
  }

  verifyCode(input: string, code: string): Reply {
    const email = normalizeEmail(input);
    const sent = this.codesByEmail.get(email);
    if (!sent) return replyWithError(400, 'expired_code');
    const isCorrect = sent.code === code.replace(/\s/g, '');
    if (!isCorrect) sent.failureCount++;
    if (sent.failureCount >= MAX_FAILURES_PER_CODE) return replyWithError(429, 'too_many_attempts');
    if (!isCorrect) return replyWithError(400, 'wrong_code');

    this.codesByEmail.delete(email);
    const session = { token: randomUUID(), userId: this.userIdsByEmail.get(email) ?? randomUUID() };
    this.userIdsByEmail.set(email, session.userId);
    this.emailsByToken.set(session.token, email);
    return replyWithJson(session);
  }

  readCode(email: string): string {
    const sent = this.codesByEmail.get(email);
    if (!sent) throw new Error(`No sign-in code was sent to ${email}`);
    return sent.code;
  }

  expireCodes(): void {
    this.codesByEmail.clear();
  }

  deleteAccount(email: string): void {
    this.userIdsByEmail.delete(email);
    for (const [token, owner] of this.emailsByToken) {
      if (owner === email) this.emailsByToken.delete(token);
    }
  }
}
