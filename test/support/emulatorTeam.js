import backendConfig from '../../dev/backendConfig.json';
import { buildLatestNotificationsQuery, getNotificationsPath } from '../../src/domain/notifications/queries';
import { readDocuments, writeDocument } from './emulatorData';
import { signInToEmulator } from './emulatorDevice';
import { buildNotification } from './notifications';

/** Calls the function `functionName` from a phone on which `account` has just signed in. */
export async function callAs(account, functionName, parameters) {
  const { callFunction } = await signInToEmulator(account);
  return callFunction(functionName, parameters);
}

/** Follows the link in the verification mail that the Auth emulator holds for `email`. */
export async function openVerificationLink(email) {
  const { projectId, ports } = backendConfig;
  const origin = `http://127.0.0.1:${ports.auth}`;
  const response = await fetch(`${origin}/emulator/v1/projects/${projectId}/oobCodes`);
  const { oobCodes } = await response.json();
  const { pathname, search } = new URL(oobCodes.find((code) => code.email === email).oobLink);
  await fetch(`${origin}${pathname}${search}`);
}

export function seedNotification(userId, fields) {
  const { id, ...notification } = buildNotification(fields);
  return writeDocument(`${getNotificationsPath(userId)}/${id}`, notification);
}

export function listNotifications(userId) {
  return readDocuments(buildLatestNotificationsQuery({ userId }));
}
