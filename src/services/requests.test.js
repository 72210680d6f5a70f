import { applyTimeout } from './requests';

test('applyTimeout rejects a stalled request with a connection error', async () => {
  await expect(applyTimeout(new Promise(() => {}), 1)).rejects.toMatchObject({ code: 'unavailable' });
});
