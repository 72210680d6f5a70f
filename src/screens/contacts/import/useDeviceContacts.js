import { useEffect, useState } from 'react';
import { buildDeviceEntries } from '../../../domain/contacts/deviceImport';
import { useServices } from '../../../hooks/useServices';

async function readDeviceContacts(deviceContacts) {
  try {
    const permission = await deviceContacts.requestPermission();
    const contacts = permission === 'denied' ? [] : await deviceContacts.listContacts();
    return { status: permission, entries: buildDeviceEntries(contacts) };
  } catch {
    return { status: 'failed', entries: [] };
  }
}

/**
 * Asks for permission and reads the address book, which stays in component state and is never stored.
 * `status` is "loading", "failed", or the permission: "granted", "limited" or "denied".
 */
export function useDeviceContacts() {
  const { deviceContacts } = useServices();
  const [result, setResult] = useState({ status: 'loading', entries: [] });

  useEffect(() => {
    readDeviceContacts(deviceContacts).then(setResult);
  }, [deviceContacts]);

  const reloadContacts = async () => setResult(await readDeviceContacts(deviceContacts));

  async function shareMoreContacts() {
    await deviceContacts.shareMoreContacts();
    await reloadContacts();
  }

  return { ...result, reloadContacts, shareMoreContacts };
}
