import { connectLive } from './live';
import { createManualScheduler } from './testing/manualScheduler';

function connect() {
  const sockets = [];
  globalThis.WebSocket = function (url) {
    sockets.push(Object.assign(this, { url, send: jest.fn(), close: jest.fn() }));
  };
  const scheduler = createManualScheduler();
  const onEvent = jest.fn();
  const disconnect = connectLive({
    apiUrl: 'https://vendseal.example.com',
    token: 'secret',
    onEvent,
    scheduler,
  });
  return { sockets, scheduler, onEvent, disconnect };
}

it('sends the token as the first message and not in the URL', () => {
  const { sockets } = connect();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://vendseal.example.com/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('forwards events and drops heartbeats and malformed messages', () => {
  const { sockets, onEvent } = connect();

  for (const data of ['{"type":"heartbeat"}', '<html>', '{"type":"dataChanged"}'])
    sockets[0].onmessage({ data });

  expect(onEvent.mock.calls).toEqual([['dataChanged']]);
});

it('reconnects after a backoff when the connection closes', () => {
  const { sockets, scheduler } = connect();

  sockets[0].onclose({ code: 1006 });
  scheduler.fireTimers(5_000);

  expect(sockets).toHaveLength(2);
});

it('replaces a connection that misses its heartbeats', () => {
  const { sockets, scheduler } = connect();

  scheduler.fireTimers(60_000);
  scheduler.fireTimers(5_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('does not reconnect after the session has ended', () => {
  const { sockets, scheduler } = connect();

  sockets[0].onclose({ code: 4401 });

  expect(scheduler.listDelays()).toEqual([]);
});

it('does not reconnect after a disconnect', () => {
  const { sockets, scheduler, disconnect } = connect();
  sockets[0].onclose({ code: 1006 });

  disconnect();

  expect(scheduler.listDelays()).toEqual([]);
});
