import { CODE_LIFETIME_MINUTES } from "@domain/accounts/emailCode";
import type { UserRecord } from "firebase-admin/auth";
import * as logger from "firebase-functions/logger";
import type { MailSender } from "../../shared/MailSender";

export function sendCodeMessage(mail: MailSender, email: string, code: string): Promise<void> {
  const paragraphs = [
    `Your Wrenchfolio code is ${code}`,
    `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once. Don't share it: anyone who has it can sign in as you.`,
    "If you didn't ask for a code, you can ignore this email.",
  ];
  return mail.send(email, `${code} is your Wrenchfolio code`, paragraphs.join("\n\n"));
}

/** Skips unverified addresses. The change has already been applied, so a delivery failure is only logged. */
async function sendSecurityNotice(
  mail: MailSender,
  user: UserRecord,
  subject: string,
  body: string,
): Promise<void> {
  if (!user.email || !user.emailVerified) return;
  try {
    await mail.send(user.email, subject, body);
  } catch (error) {
    logger.error(`Failed to send a security notice to uid ${user.uid}`, error);
  }
}

export function sendPasswordChangeNotice(mail: MailSender, user: UserRecord): Promise<void> {
  const body =
    'The password of your Wrenchfolio account was changed.\n\nIf that wasn\'t you, open the app, tap "Sign in" and then "Forgot password?".';
  return sendSecurityNotice(mail, user, "Your Wrenchfolio password was changed", body);
}

/** `user` is the record from before the change, so the notice goes to the previous address. */
export function sendEmailChangeNotice(mail: MailSender, user: UserRecord, newEmail: string): Promise<void> {
  const body = `Your Wrenchfolio account now signs in with ${newEmail}.\n\nIf that wasn't you, reply to this email.`;
  return sendSecurityNotice(mail, user, "Your Wrenchfolio email was changed", body);
}
